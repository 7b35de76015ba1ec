import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openPicture } from './openPicture.js';
import { pickPicture } from './pickPicture.js';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

function systemDecoder() {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///upright.png', width: 1, height: 1 }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync, release() {} })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, saveAsync };
}

test('a 48-megapixel HEIC goes through the system’s decoder, shrinks by halves and comes out as PNG', async () => {
  const { context, saveAsync } = systemDecoder();
  const picture = await openPicture({ uri: 'file:///photo.heic', width: 8064, height: 6048 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic');
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([4032, 2449]);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
  expect(picture.uri).toBe('file:///upright.png');
});

test('a phone’s screenshot is not resampled', async () => {
  const { context } = systemDecoder();
  await openPicture({ uri: 'file:///shot.png', width: 1440, height: 3120 });
  expect(context.resize).not.toHaveBeenCalled();
});

test('a picture past the limit is refused before it is decoded', async () => {
  const { context } = systemDecoder();
  await expect(
    openPicture({ uri: 'file:///huge.png', width: 20_000, height: 20_000 }),
  ).rejects.toThrow('pictures.tooLarge');
  expect(context.renderAsync).not.toHaveBeenCalled();
});

test('a refused camera or gallery points to settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({
    code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION',
  });
  for (const source of ['camera', 'gallery']) {
    await expect(pickPicture(source)).rejects.toMatchObject({
      code: `pictures.${source}Denied`,
      details: { needsSettings: true },
    });
  }
});
