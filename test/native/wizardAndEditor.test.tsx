import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { httpsCallable } from 'firebase/functions';
import { DeviceEventEmitter } from 'react-native';
import { createProfileFromDraft } from '../../dev/logins/createProfileFromDraft';
import { SAMPLE_PROFILES } from '../../dev/logins/profiles';
import { newDocument } from '../../src/domain/generation/newDocument';
import { SECTION_KEYS } from '../../src/types/choices';
import { tracedCv, tracedLetter } from '../support/tracedContent';
import { JOB, openApp, UID } from './openApp';

let ids = 0;
const PROFILE = createProfileFromDraft(SAMPLE_PROFILES.en, UID, () => `entry-${++ids}`, 1);

function draftOf(content, id = 'draft-1') {
  const choices = {
    type: content.type,
    language: 'en',
    positioning: 'same_level',
    sections: SECTION_KEYS,
    theme: 'classic',
  };
  return { ...newDocument(JOB, choices, id, Date.now() + 1), state: 'draft', content };
}

const button = (name: string | RegExp) => screen.findByRole('button', { name, disabled: false });
const press = async (name: string | RegExp) => {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
};

async function confirmLetter() {
  const app = await openApp('/wizard?jobId=job-1&type=letter', { online: true });
  for (let step = 0; step < 3; step++) await press('Next');
  return app;
}

const writes = jest.spyOn(jest.requireMock('firebase/firestore'), 'runTransaction');
const generate = jest.fn(async ({ documentId }) => ({
  data: { document: draftOf(tracedLetter(PROFILE), documentId), debit: null },
}));

beforeEach(() => {
  writes.mockResolvedValue(undefined);
  jest.mocked(httpsCallable).mockReturnValue(generate.mockClear());
});

test("the phone's back action goes one step back before it leaves the wizard", async () => {
  const app = await openApp('/job/job-1');
  await press('Tailor CV');
  await press('Next');
  expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  act(() => router.back());
  expect(app.getPathname()).toBe('/job/job-1');
});

test('a profile with nothing to write from is sent to Profile', async () => {
  const app = await openApp('/wizard?jobId=job-1&type=cv', {
    records: { profile: [], experience: [], education: [], profileItems: [] },
  });
  for (let step = 0; step < 4; step++) await press('Next');
  await press('Go to Profile');
  expect(app.getPathname()).toBe('/profile');
});

test('one tap too many on Next orders nothing, and a double tap on Generate orders one document', async () => {
  await confirmLetter();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  const armed = await button('Generate');
  await act(async () => {
    fireEvent.press(armed);
    fireEvent.press(armed);
  });
  expect(await screen.findByLabelText('Letter text')).toHaveDisplayValue(/Dear Hiring Manager/);
  expect(generate).toHaveBeenCalledTimes(1);
});

test('an order that cannot be placed says so, and can be placed again', async () => {
  await confirmLetter();
  writes.mockRejectedValueOnce(new Error('unavailable'));
  await press('Generate');
  expect(await screen.findByText('Writing did not start, and nothing was charged')).toBeOnTheScreen();
  expect(generate).not.toHaveBeenCalled();
  await press('Generate');
  expect(await screen.findByLabelText('Letter text')).toBeOnTheScreen();
});

test('with no network a line shows its source, and a keystroke is in storage at once', async () => {
  await openApp('/editor/draft-1', { records: { documents: [draftOf(tracedCv(PROFILE))] } });
  fireEvent.press(await screen.findByText(/Grew the renewal rate/));
  expect(screen.getByText(/Raised the renewal rate in my portfolio/)).toBeOnTheScreen();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Text'), 'Kept nine in ten'));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).toContain('Kept nine in ten');
  expect(await screen.findByText('Edited by you')).toBeOnTheScreen();
});

test('above the keyboard a letter keeps only its page indicator and Save', async () => {
  await openApp('/editor/draft-1', { records: { documents: [draftOf(tracedLetter(PROFILE))] } });
  await button('Export PDF');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300, height: 300 } }));
  expect(screen.queryByText('Export PDF')).toBeNull();
  expect(screen.getByText('Fits on one page')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText(/Saved on this device/)).toBeOnTheScreen();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('Export PDF')).toBeOnTheScreen();
});

test('closing an entry sheet with an invalid date keeps the stored date', async () => {
  const cv = tracedCv(PROFILE);
  await openApp('/editor/draft-1', { records: { documents: [draftOf(cv)] } });
  fireEvent.press(await screen.findByText(/Sept? 2022 - present/));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Start'), 'soon'));
  await press('Close');

  expect(await screen.findByText(/that change wasn't saved/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start')).toBeNull();
  expect(screen.getByText(/Sept? 2022 - present/)).toBeOnTheScreen();
});

test('a phone number that changed in the profile can be applied to an existing CV', async () => {
  const cv = tracedCv(PROFILE);
  const outdatedCv = { ...cv, contact: { ...cv.contact, phone: '11 11 11 11' } };
  await openApp('/editor/draft-1', { records: { documents: [draftOf(outdatedCv)] } });
  expect(await screen.findByText('Changed since this was written: your phone number.')).toBeOnTheScreen();
  await press('Update this document');

  expect(await screen.findByText(cv.contact.phone, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText('Update this document')).toBeNull();
});
