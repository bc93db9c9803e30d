import {AppState} from 'react-native';
import {lifecycle} from './lifecycle';

test('reports background and foreground, and skips the inactive state', () => {
  const actual = [];
  lifecycle.subscribe(isForeground => actual.push(isForeground));
  const [, handleState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => handleState(state));

  expect(actual).toEqual([false, true]);
});
