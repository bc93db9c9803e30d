import {formatCount} from './counts';

export const reportStrings = {
  title: 'Reports',
  tabs: {arrears: 'Arrears', month: 'Month', exports: 'Export'},
  totalArrears: 'Total overdue',
  agreementCount: count => formatCount(count, 'agreement'),
  atRisk: amount => `${amount} owed on them`,
  ageing: 'By days late',
  ageingHint: 'An agreement is counted by its oldest unpaid instalment.',
  bandShare: name => `${name}, share of the total overdue`,
  noArrearsTitle: 'Nothing is overdue.',
  noArrearsMessage:
    'Late instalments appear here, grouped by how late they are.',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  wholeFirm: 'Whole firm',
  byAgent: 'By agent',
  collected: 'Collected',
  cash: 'Cash',
  momo: 'Mobile money',
  sales: count => `Sales (${count})`,
  deposits: 'Deposits',
  voids: count => `Voided (${count})`,
  handedOver: 'Handed over',
  emptyMonthTitle: 'Nothing was recorded in this month.',
  exportMonth: 'Export this month',
};

export const exportStrings = {
  introduction:
    'Files open in your share sheet, to save or send. Each export is noted in the audit log.',
  files: {
    payments: {label: 'Payments', detail: 'Every receipt between two dates'},
    agreements: {
      label: 'Agreements',
      detail: 'Terms, balances and arrears today',
    },
    customers: {label: 'Customers', detail: 'Names, phones and addresses'},
    'month-summary': {label: 'Month summary', detail: 'Totals by agent'},
  },
  title: label => `Export ${label.toLowerCase()}`,
  format: 'File type',
  formats: {xlsx: 'Excel (XLSX)', csv: 'CSV'},
  confirm: 'Export',
};
