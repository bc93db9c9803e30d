import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

function setPermissions(getStatus) {
  const getStatuses = async names =>
    Object.fromEntries(names.map(name => [name, getStatus(name)]));
  checkMultiple.mockImplementation(getStatuses);
  requestMultiple.mockImplementation(getStatuses);
}

const getPosition = () => location.getPosition({shouldPrompt: true});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPermissions(() => 'granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 6.69, longitude: -1.62}}),
  );
});

test('returns the coordinates', async () => {
  expect(await getPosition()).toEqual({status: 'found', lat: 6.69, lng: -1.62});
});

test('does not prompt when shouldPrompt is false', async () => {
  await location.getPosition({shouldPrompt: false});
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the permission status %s to %s', async (permission, expected) => {
  setPermissions(() => permission);
  expect(await getPosition()).toEqual({status: expected});
});

test('asks for high accuracy only with the precise permission', async () => {
  setPermissions(name => (name.includes('FINE') ? 'denied' : 'granted'));
  await getPosition();
  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.enableHighAccuracy).toBe(Platform.OS === 'ios');
});

test('is unavailable when location services are off', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({code: 2, message: 'No location provider available.'}),
  );
  expect(await getPosition()).toEqual({status: 'unavailable'});
});

test('is unavailable when the native module never answers', async () => {
  Geolocation.getCurrentPosition.mockImplementation(() => {});
  const actual = getPosition();
  await jest.runAllTimersAsync();
  expect(await actual).toEqual({status: 'unavailable'});
});
