export const settingsStrings = {
  title: 'Settings',
  sync: 'Sync',
  lastSynced: 'Last synced',
  neverSynced: 'Not yet',

  waiting: 'Waiting to sync',
  nothingWaiting: 'Nothing',
  photosWaiting: 'Photos to upload',
  syncNow: 'Sync now',
  synced: 'Everything is up to date',

  failedTitle: 'Could not be sent',
  itemTitles: {
    payment: amount => `Payment of ${amount}`,
    handover: amount => `Handover of ${amount}`,
    agreement: productName => (productName ? `Sale of ${productName}` : 'Sale'),
    customer: isNew => (isNew ? 'New customer' : 'Change to a customer'),
    product: isNew => (isNew ? 'New product' : 'Change to a product'),
    task: isNew => (isNew ? 'New task' : 'Change to a task'),
    interaction: 'Customer note',
    voidRequest: 'Report of a mistake',
  },
  failedReason: count =>
    `The office did not answer after ${count} tries. It is safe on this phone.`,
  waitingReason:
    'This is waiting for another item that could not be sent. It will follow once that one is corrected.',
  fieldRefused: fieldName =>
    `The ${fieldName} was not accepted. Correct it and send it again.`,
  fieldNames: {
    fullName: 'name',
    name: 'name',
    title: 'title',
    phone: 'phone number',
    nationalId: 'ID number',
    addressText: 'address',
    amountPesewas: 'amount',
    cashPricePesewas: 'cash price',
    depositPesewas: 'deposit',
    firstDueDate: 'first due date',
    guarantorPhone: 'guarantor’s phone number',
    reference: 'reference',
    assigneeId: 'worker',
    customerId: 'customer',
    productId: 'product',
  },
  resolvedReason:
    'The office has already dealt with this. You can remove it from this phone.',
  keptForReview: 'The office has been told about this money.',
  correct: 'Correct',
  remove: 'Remove',
  removeTitle: 'Remove this from the phone?',
  removeMessage: (title, subtitle) =>
    `${title} (${subtitle}) will not be sent again.`,
  confirmRemove: 'Yes, remove it',
  keepItem: 'Keep it',

  changePassword: 'Change password',
  changePasswordMessage:
    'Your other phones will be signed out. You stay signed in on this one.',
  savePassword: 'Save new password',
  passwordChanged: 'Password changed',

  profile: 'Profile',
  email: 'Email',
  phone: 'Phone',
  role: 'Role',
  firm: 'Firm',
  saveProfile: 'Save changes',
  profileSaved: 'Profile saved',

  signOut: 'Sign out',
  signOutTitle: 'Sign out of Kakra?',
  signOutMessage:
    'Your firm’s records will be removed from this phone. You will need internet to sign in again.',
  unsentWarning: items =>
    `The office has not received ${items} yet. Anything unsent stays on this phone until you sign in here again.`,
  confirmSignOut: 'Yes, sign out',
  confirmUnsentSignOut: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
};
