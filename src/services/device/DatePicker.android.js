import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {fromLocalDate} from '../../domain/dates';
import {getPickerDates} from './pickerDates';

// The library's component resets the open dialog whenever a callback prop
// changes, which a sync would cause; this one opens it once.
/** @param {{value: string, minimumDate?: string, maximumDate?: string, onSelect: (date: string) => void, onDismiss: () => void}} props */
export function DatePicker({onSelect, onDismiss, ...dates}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(dates),
      onValueChange: (event, date) => onSelect(fromLocalDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
