import { utf8ToBytes } from '@noble/hashes/utils.js';
import { screen } from '@testing-library/react-native';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
} from '../../../dev/testing';

async function openExport() {
  const environment = await renderApp();
  await openRoute('ExportData');
  return environment;
}

it('shares the export as a UTF-8 JSON file', async () => {
  const { device } = await openExport();

  await pressButton('Export my data');
  await enterCode();

  await screen.findByText('Your data was exported');
  const [file] = device.records.sharedFiles;
  expect(file?.fileName).toBe('florin-data-2027-01-10.json');
  expect(file?.content).toEqual(
    utf8ToBytes(
      JSON.stringify(
        { exportedAt: '2027-01-10T12:00:00Z', data: { name: 'Léa' } },
        null,
        2
      )
    )
  );
});

it('shares nothing when the export fails', async () => {
  const { device, server } = await openExport();
  server.on('get', '/data-export', () => {
    throw new TestServerError(429, 'rate_limited');
  });

  await pressButton('Export my data');
  await enterCode();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(device.records.sharedFiles).toEqual([]);
});
