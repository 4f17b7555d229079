import { fireEvent, render, screen } from '@testing-library/react-native';

import { OneTimeCodeField } from './OneTimeCodeField';

describe('OneTimeCodeField', () => {
  it('keeps every digit of a code that is pasted with a space', () => {
    const onChangeText = jest.fn();
    render(
      <OneTimeCodeField label="Code" value="" onChangeText={onChangeText} />
    );

    fireEvent.changeText(screen.getByLabelText('Code'), '482 913');

    expect(onChangeText).toHaveBeenCalledWith('482913');
  });
});
