import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from '../../src/services/photo';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const originalFile = new File(Paths.cache, 'original.jpg');
const thumbnailFile = new File(Paths.cache, 'thumbnail.jpg');
const manipulator = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync: async () => ({ uri: thumbnailFile.uri, base64: 'AAAA' }) }),
};

beforeEach(() => {
  originalFile.write('photo');
  thumbnailFile.write('photo');
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(manipulator);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: originalFile.uri, width: 900, height: 1001 }] });
});

test('pickPhoto returns a JPEG data URI', async () => {
  expect(await pickPhoto()).toBe('data:image/jpeg;base64,AAAA');
});

test('pickPhoto crops to a square with an integer origin', async () => {
  await pickPhoto();

  expect(manipulator.crop).toHaveBeenLastCalledWith({ originX: 0, originY: 25, width: 900, height: 900 });
});

test('pickPhoto deletes its temporary files', async () => {
  await pickPhoto();

  expect(originalFile.exists).toBe(false);
  expect(thumbnailFile.exists).toBe(false);
});
