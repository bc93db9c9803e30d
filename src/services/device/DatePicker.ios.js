import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Button, Modal, View} from 'react-native';
import {datePickerStrings} from '../../constants/strings/datePicker';
import {colors, tw} from '../../constants/theme';
import {fromLocalDate} from '../../domain/dates';
import {getPickerDates} from './pickerDates';

// The calendar also reports a change of month, so a date needs confirming.
/** @param {{value: string, minimumDate?: string, maximumDate?: string, onSelect: (date: string) => void, onDismiss: () => void}} props */
export function DatePicker({value, onSelect, onDismiss, ...limits}) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={tw`flex-1 items-center justify-center bg-scrim`}>
        <View style={tw`rounded-sheet bg-card py-2`}>
          <DateTimePicker
            {...getPickerDates({value: selectedDate, ...limits})}
            display="inline"
            accentColor={colors.primary}
            onValueChange={(event, date) =>
              setSelectedDate(fromLocalDate(date))
            }
          />
          <View style={tw`h-12 flex-row items-center justify-between px-4`}>
            <Button
              title={datePickerStrings.cancel}
              color={colors.secondary}
              onPress={onDismiss}
            />
            <Button
              title={datePickerStrings.done}
              color={colors.primary}
              onPress={() => onSelect(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
