import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('reports the chosen day as YYYY-MM-DD', () => {
  const onSelect = jest.fn();
  render(<DatePicker value="2027-02-15" onSelect={onSelect} />);
  getDialogOptions().onValueChange({}, new Date(2027, 2, 1, 23, 30));
  expect(onSelect).toHaveBeenCalledWith('2027-03-01');
});

test.each(['onDismiss', 'onError'])("dismisses on the dialog's %s", name => {
  const onDismiss = jest.fn();
  render(<DatePicker value="2027-02-15" onDismiss={onDismiss} />);
  getDialogOptions()[name]();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reset the dialog when its parent renders again', () => {
  render(<DatePicker value="2027-02-15" onSelect={jest.fn()} />);
  screen.rerender(<DatePicker value="2027-02-15" onSelect={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  render(<DatePicker value="2027-02-15" />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
