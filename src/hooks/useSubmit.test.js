import {act, renderHook} from '@testing-library/react-native';
import {useSubmit} from './useSubmit';

test('runs the action once for three calls before a render', async () => {
  const action = jest.fn();
  const {result} = renderHook(() => useSubmit(action));
  const {submit} = result.current;

  await act(() => Promise.all([submit(), submit(), submit()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('maps the error code to a message', async () => {
  const {result} = renderHook(() =>
    useSubmit(() => Promise.reject({code: 'last_admin'})),
  );

  await act(() => result.current.submit());

  expect(result.current.errorMessage).toBe(
    'A firm needs at least one active Admin.',
  );
});

test('clears the message when a retry succeeds', async () => {
  const action = jest.fn().mockRejectedValueOnce({code: 'offline'});
  const {result} = renderHook(() => useSubmit(action));

  await act(() => result.current.submit());
  await act(() => result.current.submit());

  expect(action).toHaveBeenCalledTimes(2);
  expect(result.current.errorMessage).toBeNull();
});
