import type {FilePicker, Sharing} from '../../src/services/device/types';

export const browserFilePicker: FilePicker = {
  pickFiles: ({allowsMultiple}) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: allowsMultiple,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map(file => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            mime: file.type || 'application/octet-stream',
            sizeBytes: file.size,
          })),
        );
      input.click();
    }),
  readBytes: async ({uri}) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

/** Text goes to the clipboard, and a file becomes a download. */
export const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareBytes({name, mime, bytes}) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: mime}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
  },
};
