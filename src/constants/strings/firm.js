export const firmStrings = {
  title: 'Firm settings',
  name: 'Firm name',
  nameRequired: 'Enter the firm’s name.',
  phone: 'Phone (optional)',
  address: 'Address (optional)',
  addressHint:
    'The name, phone and address are printed on agreements and statements.',
  graceDays: 'Grace days',
  graceDaysSuffix: 'days',
  graceDaysHint:
    'An agreement is delinquent once an instalment is more than this many days late.',
  graceDaysChanged:
    'This applies to every agreement, so delinquency and on-time rates will change.',
  noticeText: 'Notice on agreements (optional)',
  noticeTextHint:
    'Your own terms, printed on each agreement before the signatures.',
  save: 'Save settings',
  saved: 'Settings saved',
};
