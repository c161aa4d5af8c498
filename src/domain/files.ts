import type {FileItem} from '../services/api/api.generated';
import {createTextMatcher} from './searchText';

export type FileKind = 'image' | 'audio' | 'video' | 'document' | 'other';

/** The image types that both phone platforms decode. Any other image opens in the system viewer. */
const INLINE_IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;
/** At four bytes of UTF-8 for each, this many code points fit the 255 bytes of a file system name. */
const MAX_LOCAL_NAME_LENGTH = 60;

export function getFileKind(mime: string): FileKind {
  const [type] = mime.split('/');
  if (type === 'image' || type === 'audio' || type === 'video') {
    return type;
  }
  return type === 'text' || /pdf|document|msword/.test(mime) ? 'document' : 'other';
}

export function isInlineImage(mime: string): boolean {
  return INLINE_IMAGE_MIMES.includes(mime);
}

/** Rounds up, so that a size over a limit never reads the same as the limit. The space does not break. */
export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (sizeKb < 1000) {
    return `${sizeKb}\u00a0KB`;
  }
  const sizeMb = sizeBytes / BYTES_PER_MB;
  return `${sizeMb < 100 ? Math.ceil(sizeMb * 10) / 10 : Math.ceil(sizeMb)}\u00a0MB`;
}

/** Returns name as one path element that a file system and a file:// URI both take, with its extension. */
export function toLocalFileName(name: string): string {
  const characters = [...name.replace(/[\\/:*?"<>|%#]/g, '_')];
  const halfLength = MAX_LOCAL_NAME_LENGTH / 2;
  return characters.length > MAX_LOCAL_NAME_LENGTH
    ? [...characters.slice(0, halfLength), ...characters.slice(-halfLength)].join('')
    : characters.join('');
}

export interface FileFilter {
  query: string;
  kind: FileKind | 'all';
}

/** Keeps the files of filter.kind whose name or uploader has every word of filter.query, ignoring case and accents. */
export function filterFiles(
  files: FileItem[],
  filter: FileFilter,
  getUploaderName: (userId: string) => string,
): FileItem[] {
  const matchesQuery = createTextMatcher(filter.query);
  return files.filter(
    file =>
      (filter.kind === 'all' || getFileKind(file.mime) === filter.kind) &&
      matchesQuery(`${file.name} ${getUploaderName(file.uploaderId)}`),
  );
}
