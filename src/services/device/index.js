import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {randomUUID} from 'expo-crypto';
import {camera} from './camera';
import {cipher} from './cipher';
import {DatePicker} from './DatePicker';
import {documents} from './documents';
import {files} from './files';
import {keychain} from './keychain';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {location} from './location';
import {network} from './network';
import {Photo} from './Photo';
import {share} from './share';

/**
 * Creates the services that the app uses on a phone.
 * @param {string} apiUrl
 */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    getCurrentTime: () => Date.now(),
    createUuid: () => randomUUID(),
    keychain,
    // Unlike the default export, a named store writes a batch atomically on iOS.
    openStorage: createAsyncStorage,
    cipher,
    network,
    lifecycle,
    openSocket: (url, token) =>
      new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}}),
    location,
    camera,
    files,
    documents,
    share,
    clipboard: {copyText: text => Clipboard.setString(text)},
    links,
    DatePicker,
    Photo,
  };
}
