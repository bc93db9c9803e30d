import {toLocalDate} from '../../domain/dates';

/** Converts YYYY-MM-DD props to the local Date objects of the native picker. */
export function getPickerDates({value, minimumDate, maximumDate}) {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}
