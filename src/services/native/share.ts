import { base64 } from '@scure/base';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareSheet } from '../share';
import type { SystemUiRunner } from './lifecycle';

const SHARED_DIRECTORY = `${Dirs.CacheDir}/shared`;

/**
 * The receiving app reads a file after the share sheet has closed, so the file
 * stays until the next share, the next start or a sign-out.
 */
export async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

export function createShareSheet(runWithSystemUi: SystemUiRunner): ShareSheet {
  async function openSheet(options: ShareOptions): Promise<ShareResult> {
    const { success } = await runWithSystemUi(() =>
      Share.open({ ...options, failOnCancel: false })
    );
    return success ? 'shared' : 'cancelled';
  }

  return {
    deleteSharedFiles,
    shareText: (message) => openSheet({ message }),
    async shareFile({ fileName, mimeType, content }) {
      const path = `${SHARED_DIRECTORY}/${fileName}`;
      await deleteSharedFiles();
      await FileSystem.mkdir(SHARED_DIRECTORY);
      await FileSystem.writeFile(path, base64.encode(content), 'base64');
      return openSheet({ url: encodeURI(`file://${path}`), type: mimeType });
    },
  };
}
