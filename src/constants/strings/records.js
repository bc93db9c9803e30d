export const recordStrings = {
  missing:
    'This has not reached your phone yet. Connect to the internet and try again.',
  historyFailed: 'The history could not be read from this phone.',
  rejected: reason => `The office could not accept this. ${reason}`,
  correct: 'Correct',
  resend: 'Save and send again',
  resent: 'Saved. It will be sent again.',
};
