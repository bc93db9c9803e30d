export const introStrings = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  position: (number, count) => `Page ${number} of ${count}`,
  sell: {
    title: 'Sell on instalments',
    message:
      'Record a sale in a minute. Kakra works out the schedule and keeps every balance.',
  },
  collect: {
    title: 'Collect anywhere',
    message:
      'Log payments and give receipts with no network. They reach the office when you are back online.',
  },
  monitor: {
    title: 'See every cedi',
    message:
      'Know who has paid, who is behind and how much cash each agent holds.',
  },
};
