import {createMemoryServices} from '../../dev/memoryServices';
import {ClockStore} from './ClockStore';

let services, clock;

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-02-15T23:59:50Z')});
  services = createMemoryServices();
  clock = new ClockStore(services);
  clock.start();
});
afterEach(() => {
  clock.stop();
  jest.useRealTimers();
});

test('changes the date at midnight in Accra', () => {
  jest.advanceTimersByTime(9999);
  expect(clock.today).toBe('2027-02-15');

  jest.advanceTimersByTime(1);

  expect(clock.today).toBe('2027-02-16');
});

test('changes the date on return from the background, where timers do not run', () => {
  services.lifecycle.setForeground(false);
  jest.setSystemTime(Date.parse('2027-02-17T07:00:00Z'));

  services.lifecycle.setForeground(true);

  expect(clock.today).toBe('2027-02-17');
});
