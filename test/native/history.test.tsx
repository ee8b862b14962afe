import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { launchAsNewCustomer, tap } from './phone.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

test("History is filtered by a day from the phone's own date picker", async () => {
  await launchAsNewCustomer();
  await tap('See all');
  await screen.findByText('Today');
  await tap('Filter');
  await tap('To: Any day');
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2026, 2, 1, 23, 30)));
  await tap('Show results');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  expect(screen.getByText('To 1 Mar 2026')).toBeOnTheScreen();
});
