import type {FileItem} from '../../src/services/api';

export function buildFile(id: string, overrides: Partial<FileItem> = {}): FileItem {
  return {
    id,
    bandId: 'band-1',
    uploaderId: 'user-1',
    name: 'Tech rider.pdf',
    mime: 'application/pdf',
    sizeBytes: 1024,
    isPrivate: false,
    createdAt: '2027-01-01T12:00:00Z',
    version: 1,
    ...overrides,
  };
}
