import {isObject} from 'lodash';
import ImageCropPicker from 'react-native-image-crop-picker';
import type {Image} from 'react-native-image-crop-picker';
import type {PhotoPicker} from './fileTypes';
import type {PickedFile} from './types';

const JPEG_QUALITY = 0.85;

function toPickedFile(image: Image): PickedFile {
  const name = image.filename ?? 'Photo';
  return {
    // iOS gives a path, and Android a file:// URI.
    uri: image.path.startsWith('file://') ? image.path : `file://${image.path}`,
    // iOS keeps the original name, such as IMG_1.HEIC, for a photo that it converted.
    name: image.mime === 'image/jpeg' ? `${name.replace(/\.\w+$/, '')}.jpg` : name,
    mime: image.mime,
    sizeBytes: image.size,
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({squareSizePx}) {
    const cropOptions = {
      cropping: true,
      cropperCircleOverlay: true,
      width: squareSizePx,
      height: squareSizePx,
    };
    try {
      const image = await ImageCropPicker.openPicker({
        mediaType: 'photo',
        // Older Android versions cannot show the HEIC photos of an iPhone.
        forceJpg: true,
        compressImageQuality: JPEG_QUALITY,
        ...(squareSizePx ? cropOptions : {}),
      });
      return {status: 'picked', file: toPickedFile(image)};
    } catch (error) {
      switch (isObject(error) && 'code' in error && error.code) {
        case 'E_PICKER_CANCELLED':
          return {status: 'cancelled'};
        case 'E_NO_LIBRARY_PERMISSION':
          return {status: 'denied'};
        default:
          throw error;
      }
    }
  },
};
