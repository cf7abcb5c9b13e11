import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from './WhenFields';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  const Picker = (props) => <View testID="picker" {...props} />;
  return { __esModule: true, default: Picker, DateTimePickerAndroid: { open: jest.fn() } };
});

/** Opens the platform's picker, chooses `iso`, and returns what the picker began on. */
function choose(label, iso) {
  fireEvent.press(screen.getByLabelText(label));
  if (Platform.OS === 'android') {
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    picker.onValueChange({}, new Date(iso));
    return picker.value.toISOString();
  }
  const { value } = screen.getByTestId('picker').props;
  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(iso));
  fireEvent.press(screen.getByText('Done'));
  return value.toISOString();
}

it('picks and clears a time', () => {
  const onChange = jest.fn();
  render(<TimeField optional label="Window end" value="09:15" onChange={onChange} />);
  expect(choose('Window end: 09:15', '2000-01-01T23:45Z')).toContain('T09:15');
  fireEvent.press(screen.getByLabelText('Clear Window end'));
  expect(onChange.mock.calls).toEqual([['23:45'], ['']]);
});

it('picks a date', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-01" onChange={onChange} />);
  expect(choose(/^Date: /, '2027-03-14T12:00Z')).toContain('2027-03-01');
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});
