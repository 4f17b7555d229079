import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it and lets the resulting promises settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // `press` returns the handler's promise, which stays pending while a code prompt is open.
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Waits for the field with `label` and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
