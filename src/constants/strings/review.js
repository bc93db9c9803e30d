export const reviewStrings = {
  title: 'Review',
  statuses: {open: 'To review', resolved: 'Resolved'},
  emptyTitles: {open: 'Nothing to review.', resolved: 'Nothing resolved yet.'},
  emptyMessages: {
    open: 'Overpayments, mistakes that workers report and other unusual payments appear here.',
    resolved: 'Each decision is kept here with its note.',
  },
  kinds: {
    overpayment: 'Overpaid',
    cancelled_agreement: 'After cancelling',
    clock_skew: 'Wrong date',
    received_after_deactivation: 'Sent late',
    duplicate_reference: 'Same reference',
    void_requested: 'Mistake reported',
    rejected_payment: 'Not accepted',
    recorded_after_deactivation: 'After deactivation',
  },
  explanations: {
    overpayment: ({agentName, credit}) =>
      `${agentName} collected ${credit ? `${credit} ` : ''}more than the customer owed. This can happen when two phones collect while offline.`,
    cancelled_agreement: ({agentName}) =>
      `${agentName} collected this payment for an agreement that had been cancelled.`,
    clock_skew: ({agentName}) =>
      `The date on ${agentName}’s phone looks wrong, so the payment counts on the day it reached the office.`,
    received_after_deactivation: ({agentName}) =>
      `${agentName} recorded this before being deactivated, but it reached the office afterwards. Check that the money was handed in.`,
    duplicate_reference: ({agentName}) =>
      `${agentName} used a mobile money reference that is already on another payment. Check your statement: it may have been entered twice.`,
    void_requested: ({agentName, reason}) =>
      `${agentName} asks you to void this payment: “${reason}”`,
    rejected_payment: ({agentName, cause}) =>
      `${agentName} took this money, but ${cause}. It does not count yet.`,
    recorded_after_deactivation: ({agentName, recordName}) =>
      `${agentName} recorded this ${recordName} after being deactivated. It does not count unless you accept it.`,
  },
  rejectionCauses: {
    not_found: 'its customer or sale has not reached the office',
    id_conflict: 'it differs from a record that the office already has',
    instalment_too_small: 'the sale has too many instalments for its amount',
    forbidden: 'they were not allowed to record it',
  },
  otherRejectionCause: 'some of its details are not valid',
  recordNames: {
    product: 'product',
    customer: 'customer',
    agreement: 'sale',
    payment: 'payment',
    interaction: 'note',
    task: 'task',
    handover: 'handover',
    voidRequest: 'report of a mistake',
  },
  unknownCustomer: agentName => `From ${agentName}`,
  reference: reference => `Ref. ${reference}`,
  openAgreement: 'Agreement',
  resolve: 'Resolve',
  subject: (amount, name) => `${amount} from ${name}`,
  decision: 'Decision',
  decisionRequired: 'Choose a decision.',
  resolutions: {
    accept: {
      label: 'Accept',
      outcome: 'Kept',
      effect: 'The payment stays as it is.',
    },
    refunded: {
      label: 'Refunded',
      outcome: 'Refunded',
      effect:
        'Records that the office handed the money back. Balances and the agent’s cash held do not change.',
    },
    void: {
      label: 'Void',
      outcome: 'Voided',
      effect:
        'The payment stops counting and the balance goes back up. This cannot be undone.',
    },
  },
  // “Accept” could be read as accepting the worker's request to void.
  declineVoid: 'Keep payment',
  unappliedEffects: {
    accept: 'The record is added to your books and counts from now on.',
    void: 'The record is left out of your books. This cannot be undone.',
  },
  note: 'Note',
  noteHint: 'Kept in the audit log',
  noteRequired: 'Say why, in a few words.',
  confirm: 'Save decision',
  resolved: 'Decision saved',
  resolvedBy: (outcome, name) => (name ? `${outcome} by ${name}` : outcome),
};
