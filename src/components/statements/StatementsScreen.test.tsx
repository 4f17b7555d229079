import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithServices, TestServerError } from '../../../dev/testing';
import { StatementsScreen } from './StatementsScreen';

const encodeAscii = (text: string) =>
  new Uint8Array([...text].map((character) => character.charCodeAt(0))).buffer;

async function openDecemberSheet() {
  const environment = await renderWithServices(<StatementsScreen />, {
    routes: (server) =>
      server.on('get', '/statements/{month}', ({ query }) =>
        encodeAscii(`${query.format}`)
      ),
  });
  fireEvent.press(
    await screen.findByRole('button', { name: /^December 2026/ })
  );
  await screen.findByRole('button', { name: 'Share PDF' });
  return environment;
}

it('shows a closing balance only for a finished month', async () => {
  await renderWithServices(<StatementsScreen />);

  expect(await screen.findByText('Closing balance €950.00')).toBeOnTheScreen();
  expect(screen.getByText('This month so far')).toBeOnTheScreen();
});

it.each([
  ['Share PDF', 'Florin-statement-2026-12.pdf', 'application/pdf', 'pdf'],
  ['Share CSV', 'Florin-statement-2026-12.csv', 'text/csv', 'csv'],
])(
  '%s hands the file to the share sheet',
  async (name, fileName, mimeType, body) => {
    const { device } = await openDecemberSheet();

    fireEvent.press(screen.getByRole('button', { name }));

    await waitFor(() => expect(device.records.sharedFiles).toHaveLength(1));
    const [file] = device.records.sharedFiles;
    expect(file).toMatchObject({ fileName, mimeType });
    expect(String.fromCharCode(...file!.content)).toBe(body);
  }
);

it('shares nothing and says why when the download fails', async () => {
  const { device, server } = await openDecemberSheet();
  server.on('get', '/statements/{month}', () => {
    throw new TestServerError(404, 'unknown_month');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

  expect(
    await screen.findByText("Your account wasn't open in that month.")
  ).toBeOnTheScreen();
  expect(device.records.sharedFiles).toEqual([]);
});

it('disables sharing while offline', async () => {
  const { device } = await openDecemberSheet();

  act(() => device.update({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('shares the account details as a PDF', async () => {
  const { device } = await renderWithServices(<StatementsScreen />, {
    routes: (server) =>
      server.on('get', '/account-details', () => encodeAscii('%PDF')),
  });

  fireEvent.press(
    await screen.findByRole('button', { name: /^Account details/ })
  );

  await waitFor(() =>
    expect(device.records.sharedFiles).toMatchObject([
      { fileName: 'Florin-account-details.pdf' },
    ])
  );
});
