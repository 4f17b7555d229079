import { useState } from 'react';

import type { ApiRequest, Schema } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { useServices } from '../../../services';

type Format = Schema<'StatementFormat'>;

const MIME_TYPES: Record<Format, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
};
const DOWNLOAD_TIMEOUT_MS = 60_000;

interface SharedDocument extends Pick<ApiRequest, 'path' | 'params'> {
  /** The file name without its extension. */
  name: string;
  format: Format;
}

/** Downloads a document and hands it to the share sheet. */
export function useDocumentSharing() {
  const client = useApiClient();
  const { share } = useServices();
  const [busyFormat, setBusyFormat] = useState<Format>();
  const [error, setError] = useState<unknown>();

  /** Resolves to whether the member shared the file. */
  async function shareDocument({ name, format, ...request }: SharedDocument) {
    setBusyFormat(format);
    setError(undefined);
    try {
      const content = await client.send<ArrayBuffer>({
        ...request,
        responseType: 'arraybuffer',
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      const result = await share.shareFile({
        fileName: `${name}.${format}`,
        mimeType: MIME_TYPES[format],
        content: new Uint8Array(content),
      });
      return result === 'shared';
    } catch (cause) {
      setError(cause);
      return false;
    } finally {
      setBusyFormat(undefined);
    }
  }

  return {
    shareDocument,
    busyFormat,
    error,
    clearError: () => setError(undefined),
  };
}
