import {Linking, Platform} from 'react-native';

const BODY_SEPARATOR = Platform.select({android: '?', ios: '&'});

/** Both functions reject when the phone has no app for the link. */
export const links = {
  /** @type {(phone: string) => Promise<void>} */
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone}`);
  },

  /** @type {(phone: string, body: string) => Promise<void>} */
  async openSmsComposer(phone, body) {
    await Linking.openURL(
      `sms:${phone}${BODY_SEPARATOR}body=${encodeURIComponent(body)}`,
    );
  },
};
