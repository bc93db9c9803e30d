import {formatCount} from './counts';

export const customerStrings = {
  listTitle: 'Customers',
  newCustomer: 'New customer',
  searchLabel: 'Search customers',
  searchPlaceholder: 'Name, phone or ID number',
  filters: {all: 'All', mine: 'Mine', delinquent: 'Delinquent'},
  balanceHeading: 'Balance, GHS',
  noAgreements: 'No sales yet',
  empty: {
    all: {
      title: 'No customers yet.',
      message: 'Add a customer, then record their first sale.',
    },
    mine: {
      title: 'You have no one to collect from yet.',
      message: 'Customers whose payments you collect appear here.',
    },
    delinquent: {
      title: 'No one is delinquent.',
      message: 'Customers who fall behind past the grace days appear here.',
    },
  },

  title: 'Customer',
  edit: 'Edit customer',
  call: name => `Call ${name}`,
  photoOf: name => `Photo of ${name || 'the customer'}`,
  tabs: {payments: 'Payments', notes: 'Notes', details: 'Details'},
  newSale: 'New sale',
  addNote: 'Add note',
  noSalesMessage: 'Nothing has been sold to this customer yet.',
  showClosed: count => `Show ${formatCount(count, 'closed agreement')}`,
  noNotesTitle: 'No notes yet.',
  noNotesMessage: 'Visits, calls and promises to pay appear here.',
  details: {
    phone: 'Phone',
    nationalId: 'ID number',
    address: 'Address',
    location: 'GPS location',
    addedBy: 'Added by',
    addedOn: 'Added on',
    missing: 'Not recorded',
  },
  history: 'History',
  statement: {
    title: 'Statement',
    message: 'Give the customer their balances and latest payments.',
    share: 'Share as text',
    sms: 'Send by SMS',
    pdf: 'Share as PDF',
    open: 'Send statement',
  },
};

export const customerFormStrings = {
  createTitle: 'New customer',
  editTitle: 'Edit customer',
  fullName: 'Full name',
  fullNameRequired: 'Enter the customer’s name.',
  phone: 'Phone',
  phonePlaceholder: 'e.g. 024 123 4567',
  nationalId: 'National ID number (optional)',
  nationalIdPlaceholder: 'e.g. GHA-123456789-0',
  address: 'Address (optional)',
  addressPlaceholder: 'Area and a landmark',
  save: 'Save customer',
  duplicates: {
    phone: name => `${name} already has this phone number.`,
    nationalId: name => `${name} already has this ID number.`,
  },
  openExisting: 'Open',
  useExisting: 'Use',
  photo: {
    take: 'Add photo',
    retake: 'Change photo',
    notices: {
      denied:
        'Kakra is not allowed to use the camera, so the photo is skipped. You can allow it in the phone’s settings.',
      unavailable: 'The camera is not available, so the photo is skipped.',
    },
    notSaved: 'The customer is saved, but the photo could not be kept.',
  },
  location: {
    label: 'GPS location (optional)',
    capture: 'Use my current location',
    searching: 'Finding your location…',
    notices: {
      denied:
        'Kakra is not allowed to use your location. You can save without it.',
      unavailable:
        'Your location could not be found. Try again outdoors, or save without it.',
    },
  },
};
