import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { LIMITS } from '../../src/types/limits';
import { openApp } from './openApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Directory: jest.fn(), Paths: {} }));

async function pick(text: string, size = text.length) {
  const copy = { exists: true, bytes: jest.fn(async () => Buffer.from(text)), delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => copy);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///cache/cv.txt', name: 'cv.txt', size }] });
  await openApp('/profile/import');
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return copy;
}

test("a picked file is read on the phone, and the picker's copy is removed", async () => {
  const copy = await pick('Erfaring\nKok hos Søkroen, aug. 2019 - nu');
  expect(await screen.findByText('Søkroen')).toBeOnTheScreen();
  expect(copy.delete).toHaveBeenCalledTimes(1);
});

test('a file over the limit is removed without being read', async () => {
  const copy = await pick('', LIMITS.cvFileBytes + 1);
  expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  expect(copy.bytes).not.toHaveBeenCalled();
  expect(copy.delete).toHaveBeenCalledTimes(1);
});
