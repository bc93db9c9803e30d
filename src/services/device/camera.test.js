import {launchCamera} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {camera} from './camera';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

test.each([
  [{assets: [{uri: 'file:///a.jpg'}]}, {status: 'taken', uri: 'file:///a.jpg'}],
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'camera_unavailable'}, {status: 'unavailable'}],
  [{errorCode: 'others'}, {status: 'unavailable'}],
])('maps the picker response %j to %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);
  expect(await camera.takePhoto()).toEqual(expected);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('keeps the camera closed when it is %s', async (permission, expected) => {
  request.mockResolvedValue(permission);
  expect(await camera.takePhoto()).toEqual({status: expected});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('is unavailable when the permission request fails', async () => {
  request.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  expect(await camera.takePhoto()).toEqual({status: 'unavailable'});
});
