import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DatePicker} from './DatePicker';

function chooseFirstOfMarch() {
  const callbacks = {onSelect: jest.fn(), onDismiss: jest.fn()};
  render(<DatePicker value="2027-02-15" {...callbacks} />);
  const calendar = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(calendar, 'valueChange', {}, new Date(2027, 2, 1, 23, 30));
  return callbacks;
}

test('reports the chosen day on Done', () => {
  const {onSelect} = chooseFirstOfMarch();
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  expect(onSelect.mock.calls).toEqual([['2027-03-01']]);
});

test('discards the chosen day on Cancel', () => {
  const {onSelect, onDismiss} = chooseFirstOfMarch();
  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
