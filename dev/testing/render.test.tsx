import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderApp, renderWithServices, restartApp } from '.';

it('renders a component once the store has loaded', async () => {
  await renderWithServices(<Text>Content</Text>);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  const environment = await renderApp();

  await restartApp(environment);

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});
