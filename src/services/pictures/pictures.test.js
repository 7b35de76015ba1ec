import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openPicture } from './openPicture.js';
import { pickPicture } from './pickPicture.js';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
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

test('a 48-megapixel HEIC is decoded small by the system and comes out as PNG', async () => {
  const { context, saveAsync } = systemDecoder();
  const reduced = { width: 4096, height: 3072, release: jest.fn() };
  Image.loadAsync.mockResolvedValue(reduced);
  const picture = await openPicture({ uri: 'file:///photo.heic', width: 8064, height: 6048 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(reduced);
  expect(reduced.release).toHaveBeenCalled();
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([2449]);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
  expect(picture.uri).toBe('file:///upright.png');
});

test('no step shrinks a picture by more than half', async () => {
  const { context } = systemDecoder();
  await openPicture({ uri: 'file:///photo.jpg', width: 5712, height: 4284 });
  expect(context.resize.mock.calls).toEqual([[{ width: 2856 }], [{ width: 2449 }]]);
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
