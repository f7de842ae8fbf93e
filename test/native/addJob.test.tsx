import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { JOB, openApp } from './openApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('with no network, import gives way to pasting, and an ad that is already saved opens its job', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(JOB.rawText.replaceAll('\n', '\r\n'));
  const app = await openApp('/job/new?mode=link');
  await press('Paste the text');
  await press('Paste');
  expect(await screen.findByDisplayValue(JOB.title)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Company'), JOB.company);
  await press('Save');
  expect(await screen.findByText('This job is already on your Board')).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/job/${JOB.id}`);
});

test('a job imported without a company asks for it', async () => {
  await openApp(`/job/edit?id=${JOB.id}`, { records: { jobs: [{ ...JOB, company: '' }] } });
  expect(await screen.findByText(/didn't say who the employer is/)).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});
