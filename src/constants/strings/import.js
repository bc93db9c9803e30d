import {formatCount} from './counts';

export const importStrings = {
  title: 'Import',
  introTitle: 'Bring in your running agreements',
  introMessage:
    'From an Excel or CSV file of up to 10\u00A0MB and 10,000 rows.',
  steps: [
    {
      title: 'One row for each agreement',
      subtitle: 'Your own sheet, or our template',
    },
    {
      title: 'Kakra checks the file',
      subtitle: 'See totals and problems first',
    },
    {
      title: 'You confirm the import',
      subtitle: 'Customers and products too',
    },
  ],
  paperBook:
    'Using a paper book? Record a sale and switch on “Existing agreement”.',
  template: 'Get the template',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  fileSize: kilobytes => `${kilobytes} kB`,
  uploading: percent => `Sending the file, ${percent}%`,
  stages: {checking: 'Checking every row…', importing: 'Importing…'},
  keepOpen: 'Keep Kakra open. Nothing is saved unless every row is.',
  tooLarge:
    'This file is too large. Split it into files of up to 10 MB and 10,000 rows.',
  ready: 'Ready to import. Nothing is saved yet.',
  nothingNew: 'Every agreement in this file is already in Kakra.',
  problems: count =>
    `${formatCount(count, 'problem')} found. Nothing was imported. Fix the file and choose it again.`,
  problemsTitle: 'Problems',
  firstProblems: (shownCount, count) => `First ${shownCount} of ${count}`,
  problemLocation: (row, column) =>
    [row > 0 && `Row ${row}`, column].filter(Boolean).join(' · ') || 'The file',
  created: 'New agreements',
  skipped: 'Already in Kakra',
  newCustomers: 'New customers',
  newProducts: 'New products',
  totalPayable: 'Total payable',
  paid: 'Already paid',
  balance: 'Balance to collect',
  confirm: count => `Import ${formatCount(count, 'agreement')}`,
  imported: count => `${formatCount(count, 'agreement')} imported`,
  seeAgreements: 'See agreements',
};
