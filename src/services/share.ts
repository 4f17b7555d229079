export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export type ShareResult = 'shared' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
  /** Deletes the copy that `shareFile` leaves on disk for the receiving app. */
  deleteSharedFiles(): Promise<void>;
}
