import {object} from 'yup';
import {periodStrings as strings} from '../../constants/strings/office';
import {countDaysBetween} from '../dates';
import {createDateField} from './fields';

const MAX_TREND_DAYS = 731;

const endDateField = createDateField().test(
  'order',
  strings.reversed,
  (to, {parent}) => parent.from <= to,
);

export const dateRangeSchema = object({
  from: createDateField(),
  to: endDateField,
});

export const trendRangeSchema = dateRangeSchema.shape({
  to: endDateField.test(
    'length',
    strings.tooLong,
    (to, {parent}) => countDaysBetween(parent.from, to) <= MAX_TREND_DAYS,
  ),
});
