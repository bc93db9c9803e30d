import {formatCount} from './counts';

export const cashStrings = {
  title: 'Cash',
  totalHeld: 'Cash held by agents',
  heldBy: name => `Cash held by ${name}`,
  momo: 'Mobile money',
  today: 'Today',
  thisMonth: 'This month',
  unconfirmed: 'Waiting to be counted',
  waitingCount: count =>
    count > 0
      ? `${formatCount(count, 'handover')} to count`
      : 'No handovers to count',
  agents: 'Cash held',
  confirmed: 'Confirmed handovers',
  noHandoversTitle: 'No handovers yet.',
  noHandoversMessage:
    'When an agent declares cash in Kakra, you count it and confirm here.',
  count: 'Count',

  confirmTitle: 'Confirm handover',
  confirmMessage: (name, amount) =>
    `${name} declared ${amount}. Count the cash and enter what you received.`,
  note: note => `Their note: “${note}”`,
  counted: 'Amount counted',
  isFinal: 'A confirmed handover cannot be changed.',
  short: (amount, name) => `${amount} short. It stays in ${name}’s cash held.`,
  over: (amount, name) =>
    `${amount} more than declared. All of it comes off ${name}’s cash held.`,
  matches: 'This matches what was declared.',
  confirm: 'Confirm handover',
  done: 'Handover confirmed',
};
