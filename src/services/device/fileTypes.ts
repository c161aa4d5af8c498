import type {PickedFile} from './types';

export interface TransferRequest {
  url: string;
  token: string;
  signal: AbortSignal;
  /** progress runs from 0 to 1. */
  onProgress(progress: number): void;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}

export interface CacheKey {
  id: string;
  name: string;
}

/** A transfer rejects when no response arrives, and when its signal aborts. */
export interface FileTransfer {
  /** Sends file as the multipart part "file". */
  uploadFile(file: PickedFile, request: UploadRequest): Promise<TransferResponse>;
  /** Stores the content under key. Only a complete download with status 200 is stored. */
  downloadFile(key: CacheKey, request: TransferRequest): Promise<TransferResponse>;
  /** Returns the local URI of a stored download. */
  findDownload(key: CacheKey): Promise<string | undefined>;
  removeDownloadsExcept(keptIds: Set<string>): Promise<void>;
  /** Removes the exports that Sharing.shareBytes has written. */
  removeTemporaryFiles(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileViewer {
  /** Opens the system viewer. Resolves with false when no installed app opens the type. */
  openFile(file: LocalFile): Promise<boolean>;
  /** Lets the user choose where to keep a copy. Resolves with false when the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
  shareFile(file: LocalFile): Promise<void>;
}

export type PhotoPickResult =
  {status: 'picked'; file: PickedFile} | {status: 'cancelled'} | {status: 'denied'};

export interface PhotoPicker {
  /** With squareSizePx, the user crops the photo, which is then scaled to that size. */
  pickPhoto(options: {squareSizePx?: number}): Promise<PhotoPickResult>;
}
