export const validationStrings = {
  amountRequired: 'Enter an amount.',
  amountInvalid: 'Enter an amount like 1,200.50.',
  amountZero: 'Enter an amount above zero.',
  amountTooLarge: limit => `The largest amount is ${limit}.`,
  markupInvalid: limit => `Enter a markup from 0 to ${limit}%.`,
  integerInvalid: (minimum, maximum) =>
    `Enter a whole number from ${minimum} to ${maximum}.`,
  phoneRequired: 'Enter a phone number.',
  phoneInvalid: 'Enter 10 digits starting with 0, like 024 123 4567.',
  textTooLong: limit => `Use ${limit} characters or fewer.`,
  dateRequired: 'Choose a date.',
};
