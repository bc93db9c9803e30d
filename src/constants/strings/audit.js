import {cancelStrings} from './agreements';
import {officeStrings} from './office';

import {reviewStrings} from './review';

export const auditStrings = {
  title: 'Audit log',
  emptyTitle: 'No changes yet.',
  emptyMessage:
    'Voids, cancellations, edits and exports are kept here with who made them. No one can change this log.',
  actions: {
    payment_voided: 'Payment voided',
    agreement_cancelled: 'Agreement cancelled',
    collector_changed: 'Collector changed',
    customer_edited: 'Customer edited',
    product_edited: 'Product edited',
    role_changed: 'Role changed',
    status_changed: 'Access changed',
    user_signed_out: 'Phones signed out',
    reset_code_issued: 'Reset code issued',
    firm_edited: 'Firm settings changed',
    review_resolved: 'Review resolved',
    handover_confirmed: 'Handover confirmed',
    agreements_imported: 'Agreements imported',
    data_exported: 'Records exported',
  },
  byline: (name, time) => `By ${name} at ${time}`,
  change: (oldValue, newValue) => `from ${oldValue} to ${newValue}`,
  removal: oldValue => `removed, was ${oldValue}`,
  fields: {
    addressText: 'Address',
    createdCount: 'Agreements added',

    defaultMarkupBasisPoints: 'Default markup',
    fullName: 'Name',
    kind: 'Flagged as',
    location: 'GPS location',
    nationalId: 'National ID',
    noticeText: 'Notice on agreements',
    productName: 'Goods',
    receiptNo: 'Receipt',
    resolution: 'Decision',
  },
  values: {
    archived: {true: 'Yes', false: 'No'},
    kind: reviewStrings.kinds,

    outcome: cancelStrings.outcomes,
    resolution: {accept: 'Kept', refunded: 'Refunded', void: 'Voided'},
    role: officeStrings.roles,
    status: officeStrings.userStatuses,
  },
};
