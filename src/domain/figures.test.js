import {accumulateAmounts, formatRate, sortWorkers} from './figures';

test.each([
  [0, '0%'],
  [0.084, '8.4%'],
  [1 / 3, '33.3%'],
  [1, '100%'],
  [null, '–'],
])('formats the rate %s as %s', (rate, expected) => {
  expect(formatRate(rate, 1)).toBe(expected);
});

test('accumulates daily amounts into running totals', () => {
  const days = [100, 0, 250].map(amountPesewas => ({amountPesewas}));

  const actual = accumulateAmounts(days).map(day => day.amountPesewas);

  expect(actual).toEqual([100, 100, 350]);
});

describe('sortWorkers', () => {
  const workers = [
    {name: 'Ama', status: 'deactivated', onTimeRate: 1},
    {
      name: 'Esi',
      status: 'active',
      onTimeRate: null,
      lastSyncAt: '2027-02-15T08:00:00Z',
    },
    {
      name: 'Kofi',
      status: 'active',
      onTimeRate: 0,
      lastSyncAt: '2027-02-12T08:00:00Z',
    },
    {name: 'Musa', status: 'active', onTimeRate: 0.9},
  ];

  test.each([
    ['onTime', ['Musa', 'Kofi', 'Esi', 'Ama']],
    ['lastSync', ['Musa', 'Kofi', 'Esi', 'Ama']],
    ['name', ['Esi', 'Kofi', 'Musa', 'Ama']],
  ])('orders by %s with deactivated users last', (order, expected) => {
    const actual = sortWorkers(workers, order).map(worker => worker.name);

    expect(actual).toEqual(expected);
  });
});
