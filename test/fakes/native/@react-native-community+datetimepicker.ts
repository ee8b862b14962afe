import { createElement } from 'react';
import { View } from 'react-native';

/** Pick a day with `fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date)`. */
export default function DateTimePicker(props) {
  return createElement(View, { ...props, testID: 'date-picker' });
}
