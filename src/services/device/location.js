import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

const TIMEOUT_MS = 15_000;
const MAXIMUM_AGE_MS = 60_000;

// The precise permission is first. An Android user may grant only the second.
const LOCATION_PERMISSIONS = Platform.select({
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
});

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function readCoordinates(enableHighAccuracy) {
  let timer;
  return new Promise((resolve, reject) => {
    // After a SecurityException, Android calls neither callback.
    timer = setTimeout(reject, TIMEOUT_MS);
    Geolocation.getCurrentPosition(({coords}) => resolve(coords), reject, {
      enableHighAccuracy,
      timeout: TIMEOUT_MS,
      maximumAge: MAXIMUM_AGE_MS,
    });
  }).finally(() => clearTimeout(timer));
}

export const location = {
  /**
   * Never rejects: a record is saved with or without a position.
   * @param {{shouldPrompt: boolean}} options
   * @returns {Promise<{status: 'found', lat: number, lng: number} | {status: 'denied' | 'unavailable'}>}
   */
  async getPosition({shouldPrompt}) {
    try {
      const getStatuses = shouldPrompt ? requestMultiple : checkMultiple;
      const statuses = await getStatuses(LOCATION_PERMISSIONS);
      const results = LOCATION_PERMISSIONS.map(name => statuses[name]);
      if (!results.includes(RESULTS.GRANTED)) {
        const isUnavailable = results.includes(RESULTS.UNAVAILABLE);
        return {status: isUnavailable ? 'unavailable' : 'denied'};
      }
      const coords = await readCoordinates(results[0] === RESULTS.GRANTED);
      return {status: 'found', lat: coords.latitude, lng: coords.longitude};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
