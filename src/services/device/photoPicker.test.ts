import ImageCropPicker from 'react-native-image-crop-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({openPicker: jest.fn()}));

const openPicker = jest.mocked(ImageCropPicker.openPicker);
const image = {
  path: '/tmp/1.jpg',
  filename: 'IMG_1.HEIC',
  mime: 'image/jpeg',
  size: 9,
  width: 1,
  height: 1,
};

describe('pickPhoto', () => {
  it.each(['/tmp/1.jpg', 'file:///tmp/1.jpg'])(
    'returns a JPEG name and a file URI for path %s',
    async path => {
      openPicker.mockResolvedValue({...image, path});

      expect(await photoPicker.pickPhoto({})).toEqual({
        status: 'picked',
        file: {uri: 'file:///tmp/1.jpg', name: 'IMG_1.jpg', mime: 'image/jpeg', sizeBytes: 9},
      });
    },
  );

  it('crops to squareSizePx', async () => {
    openPicker.mockResolvedValue(image);

    await photoPicker.pickPhoto({squareSizePx: 512});

    expect(openPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({cropping: true, width: 512, height: 512}),
    );
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('maps %s to status %s', async (code, status) => {
    openPicker.mockRejectedValue({code});

    expect(await photoPicker.pickPhoto({})).toEqual({status});
  });
});
