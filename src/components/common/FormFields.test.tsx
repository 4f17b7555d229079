import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { AccessibilityInfo } from 'react-native';

import { renderWithServices } from '../../../dev/testing';
import { Button } from './Button';
import { FormCountryField, FormTextField } from './FormFields';

async function renderForm(
  field: ReactNode,
  onSubmit = (): object | undefined => undefined
) {
  await renderWithServices(
    <Form onSubmit={onSubmit}>
      {({ handleSubmit }) => (
        <>
          {field}
          <Button label="Save" onPress={handleSubmit} />
        </>
      )}
    </Form>
  );
  await screen.findByRole('button', { name: 'Save' });
}

const requiredNameField = (
  <FormTextField
    name="name"
    label="Name"
    validate={(text) => (text ? undefined : 'Enter a name.')}
  />
);

describe('FormTextField', () => {
  it('shows no error before the field is left', async () => {
    await renderForm(requiredNameField);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the error when the field is left', async () => {
    await renderForm(requiredNameField);

    fireEvent(screen.getByLabelText('Name'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('announces the error', async () => {
    await renderForm(requiredNameField);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter a name.'
    );
  });

  it("clears the server's error when the text changes", async () => {
    await renderForm(<FormTextField name="name" label="Name" />, () => ({
      name: 'This name is taken.',
    }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('This name is taken.');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Awa');

    expect(screen.queryByText('This name is taken.')).toBeNull();
  });
});

describe('FormCountryField', () => {
  async function searchCountries(query: string) {
    await renderForm(<FormCountryField name="country" label="Country" />);
    fireEvent.press(screen.getByRole('button', { name: 'Country, Select' }));
    fireEvent.changeText(screen.getByLabelText('Search'), query);
  }

  it('selects a country that is searched without its accent', async () => {
    await searchCountries('reunion');

    fireEvent.press(screen.getByRole('radio', { name: 'Réunion' }));

    expect(
      screen.getByRole('button', { name: 'Country, Réunion' })
    ).toBeOnTheScreen();
  });

  it('finds a country by a common other name', async () => {
    await searchCountries('england');

    expect(
      screen.getByRole('radio', { name: 'United Kingdom' })
    ).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchCountries('atlantis');

    expect(screen.getByText('Nothing matches “atlantis”.')).toBeOnTheScreen();
  });
});
