import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { createShareSheet } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(async () => true),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const shareSheet = createShareSheet((task) => task());
const STATEMENT = {
  fileName: 'January 2027.csv',
  mimeType: 'text/csv',
  content: Uint8Array.of(104, 105),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

it('shares text', async () => {
  expect(await shareSheet.shareText('Join me')).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Join me',
    failOnCancel: false,
  });
});

it('reports a dismissed sheet as cancelled', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  expect(await shareSheet.shareText('Join me')).toBe('cancelled');
});

it('shares a file from the cache directory', async () => {
  await shareSheet.shareFile(STATEMENT);

  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/shared/January 2027.csv',
    'aGk=',
    'base64'
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/January%202027.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('deletes the previously shared file', async () => {
  await shareSheet.shareFile(STATEMENT);

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});

it('opens no sheet when the file cannot be written', async () => {
  jest.mocked(FileSystem.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareSheet.shareFile(STATEMENT)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
