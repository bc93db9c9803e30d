import NetInfo from '@react-native-community/netinfo';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitStates(connectionStates) {
  const reportedStates = [];
  network.subscribe(isOnline => reportedStates.push(isOnline));
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => handleState({isConnected}));
  return reportedStates;
}

test('reports only changes', () => {
  expect(emitStates([true, true, false, true])).toEqual([true, false, true]);
});

test('reports an unknown state as online', () => {
  expect(emitStates([null])).toEqual([true]);
});

test('disables the reachability poll', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
