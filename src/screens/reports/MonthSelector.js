import {View} from 'react-native';
import {IconButton, icons, Row, Text} from '../../components';
import {reportStrings as strings} from '../../constants/strings/reports';
import {tw} from '../../constants/theme';
import {addMonthsToDate, formatMonth, getMonthStart} from '../../domain/dates';

export function MonthSelector({monthStart, today, onChange}) {
  return (
    <Row style={tw`rounded-button bg-card border border-outline`}>
      <IconButton
        icon={icons.back}
        label={strings.previousMonth}
        onPress={() => onChange(addMonthsToDate(monthStart, -1))}
      />
      <Text
        variant="section"
        align="center"
        aria-live="polite"
        style={tw`flex-1`}>
        {formatMonth(monthStart)}
      </Text>
      <View style={tw`w-12`}>
        {monthStart < getMonthStart(today) && (
          <IconButton
            icon={icons.chevron}
            label={strings.nextMonth}
            onPress={() => onChange(addMonthsToDate(monthStart, 1))}
          />
        )}
      </View>
    </Row>
  );
}
