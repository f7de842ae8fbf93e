import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp } from './openApp';

test('the Board opens from the cache with no network, and leads to a job', async () => {
  const app = await openApp('/');
  fireEvent.press(await screen.findByText('Customer Success Manager'));
  expect(await screen.findByRole('button', { name: 'Tailor CV' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/job/job-1');
});

test("a date is picked with the platform's own picker, to the month", async () => {
  await openApp('/profile/experience?id=entry-1');
  fireEvent.press(await screen.findByLabelText('Pick from a calendar: Start'));
  // A re-render must not call DateTimePickerAndroid.open again, which would reset the selected date.
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(/Sep.* 2022/), 'Sep 2022 '));
  const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
  expect(calls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  const picker = calls[0]?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2022, 8, 1));

  await act(async () => picker.onValueChange({}, new Date(2021, 2, 17)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('Mar 2021');
});
