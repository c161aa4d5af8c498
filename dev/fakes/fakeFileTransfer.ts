import type {FileTransfer} from '../../src/services/device/fileTypes';

/** Every download succeeds and every upload fails, until a test replaces the method. */
export function createFakeFileTransfer(): FileTransfer & {storedIds: Set<string>} {
  const storedIds = new Set<string>();
  return {
    storedIds,
    uploadFile: () => Promise.reject(new Error('the fake device has no server to upload to')),
    async downloadFile({id}) {
      storedIds.add(id);
      return {status: 200, body: ''};
    },
    findDownload: async ({id}) => (storedIds.has(id) ? `file:///downloads/${id}` : undefined),
    removeTemporaryFiles: async () => {},
    async removeDownloadsExcept(keptIds) {
      [...storedIds].filter(id => !keptIds.has(id)).forEach(id => storedIds.delete(id));
    },
  };
}
