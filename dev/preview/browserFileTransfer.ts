import type {
  FileTransfer,
  FileViewer,
  LocalFile,
  PhotoPicker,
} from '../../src/services/device/fileTypes';
import {sendFormData} from '../../src/services/device/sendFormData';
import type {PickedFile} from '../../src/services/device/types';
import {browserFilePicker} from './browserFiles';

const openCache = () => caches.open('gigbag-downloads');
const objectUrls = new Map<string, string>();

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Downloads are entries of the Cache API, under the path /<id>. */
export const browserFileTransfer: FileTransfer = {
  async uploadFile(file, request) {
    const formData = new FormData();
    formData.append('file', await readBlob(file.uri));
    return sendFormData(formData, request);
  },
  async downloadFile({id}, {url, token, signal}) {
    const response = await fetch(url, {headers: {Authorization: `Bearer ${token}`}, signal});
    if (!response.ok) {
      return {status: response.status, body: await response.text()};
    }
    await (await openCache()).put(`/${id}`, response);
    return {status: response.status, body: ''};
  },
  async findDownload({id}) {
    const response = await (await openCache()).match(`/${id}`);
    if (response && !objectUrls.has(id)) {
      objectUrls.set(id, URL.createObjectURL(await response.blob()));
    }
    return response && objectUrls.get(id);
  },
  // A browser keeps no copies of shared files.
  removeTemporaryFiles: async () => {},
  async removeDownloadsExcept(keptIds) {
    const cache = await openCache();
    const requests = await cache.keys();
    const staleRequests = requests.filter(({url}) => !keptIds.has(new URL(url).pathname.slice(1)));
    await Promise.all(staleRequests.map(request => cache.delete(request)));
  },
};

async function downloadInBrowser({uri, name}: LocalFile): Promise<boolean> {
  Object.assign(document.createElement('a'), {href: uri, download: name}).click();
  return true;
}

/** Each action is a browser download, which never renders uploaded HTML on the preview's origin. */
export const browserFileViewer: FileViewer = {
  openFile: downloadInBrowser,
  saveFile: downloadInBrowser,
  async shareFile(file) {
    await downloadInBrowser(file);
  },
};

async function cropCentre(file: PickedFile, sizePx: number): Promise<PickedFile> {
  const image = await createImageBitmap(await readBlob(file.uri));
  const side = Math.min(image.width, image.height);
  const canvas = new OffscreenCanvas(sizePx, sizePx);
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (image.width - side) / 2,
      (image.height - side) / 2,
      side,
      side,
      0,
      0,
      sizePx,
      sizePx,
    );
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  return {uri: URL.createObjectURL(blob), name: 'photo.jpg', mime: blob.type, sizeBytes: blob.size};
}

/** Set it to "denied" to try a refusal. */
const PHOTO_PERMISSION_KEY = 'gigbag.photoPermission';

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto({squareSizePx}) {
    if (localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied') {
      return {status: 'denied'};
    }
    const [file] = await browserFilePicker.pickFiles({allowsMultiple: false});
    if (!file) {
      return {status: 'cancelled'};
    }
    return {status: 'picked', file: squareSizePx ? await cropCentre(file, squareSizePx) : file};
  },
};
