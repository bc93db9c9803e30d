import {Platform} from 'react-native';
import {launchCamera} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 800,
  maxHeight: 800,
  quality: 0.7,
  presentationStyle: 'fullScreen',
};

export const camera = {
  /**
   * The photo is a resized JPEG in a temporary directory.
   * @returns {Promise<{status: 'taken', uri: string} | {status: 'denied' | 'cancelled' | 'unavailable'}>}
   */
  async takePhoto() {
    // The picker does not report a denial: iOS shows a black preview instead.
    const permission = await request(CAMERA_PERMISSION).catch(
      () => RESULTS.UNAVAILABLE,
    );
    if (permission === RESULTS.UNAVAILABLE) {
      return {status: 'unavailable'};
    }
    if (permission !== RESULTS.GRANTED) {
      return {status: 'denied'};
    }
    const {didCancel, assets} = await launchCamera(PHOTO_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    const uri = assets?.[0]?.uri;
    return uri ? {status: 'taken', uri} : {status: 'unavailable'};
  },
};
