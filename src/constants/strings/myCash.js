export const myCashStrings = {
  title: 'My cash',
  cashInHand: 'Cash in hand',
  awaiting: amount => `${amount} waiting to be counted`,
  withoutMomo: 'Mobile money is not included',
  stillCounting:
    'Today’s totals may be low until all payments have downloaded.',
  cashToday: 'Cash today',
  momoToday: 'Mobile money today',
  withDeposits: amount => `${amount} in deposits`,
  tabs: {handovers: 'Handovers', payments: 'Today’s payments'},
  empty: {
    handovers: {
      title: 'No handovers yet.',
      message:
        'When you give cash to the office, declare it here. The office counts it and confirms.',
    },
    payments: {
      title: 'No payments today.',
      message: 'Payments that you log today appear here.',
    },
  },
  waiting: 'Waiting',
  confirmed: 'Confirmed',
  short: amount => `${amount} short`,
  over: amount => `${amount} over`,
  notCounted: 'Not counted yet',
  counted: amount => `Counted ${amount}`,
  handOver: 'Hand over cash',
  handOverMessage:
    'Your cash in hand goes down by what the office counts. Any difference carries forward.',
  amount: 'Amount handed over',
  aboveCashInHand: amount =>
    `This is more than the ${amount} you have left to hand over.`,
  note: 'Note (optional)',
  declare: 'Declare handover',
  declared: 'Handover declared',
};
