import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderWithServices } from '../../../dev/testing';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NoteEditor() {
  const [isVisible, setIsVisible] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Edit" onPress={() => setIsVisible(true)} />
      <Sheet
        visible={isVisible}
        title="Edit note"
        onClose={() => setIsVisible(false)}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </>
  );
}

async function openSheet() {
  await renderWithServices(<NoteEditor />);
  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('hides the screen below it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('shows the latest state of its owner', async () => {
    await openSheet();

    fireEvent.changeText(screen.getByLabelText('Note'), 'Rent');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rent');
  });

  it('closes with its Close button', async () => {
    await openSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it("closes with Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    const [, pressBack] = addListener.mock.lastCall!;

    await act(async () =>
      pressBack({ type: 'hardwareBackPress', timeStamp: 0 })
    );

    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});
