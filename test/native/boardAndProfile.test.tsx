import DateTimePicker from '@react-native-community/datetimepicker';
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
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.value).toEqual(new Date(2022, 8, 1));

  act(() => picker.props.onValueChange({}, new Date(2021, 2, 17)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('Mar 2021');
});
