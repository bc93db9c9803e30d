import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Image} from 'react-native';
import {BrowserDatePicker} from './BrowserDatePicker';
import {cipher} from './cipher';
import {files} from './files';
import {clipboard, links, share} from './outputs';
import {camera, documents} from './pickers';

const keychain = {
  getSecret: async name => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async name => localStorage.removeItem(name),
};

function createSubscription(target, eventNames, getValue) {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const notifyListener = () => listener(getValue());
      for (const name of eventNames) {
        target.addEventListener(name, notifyListener, {
          signal: controller.signal,
        });
      }
      notifyListener();
      return () => controller.abort();
    },
  };
}

async function getPosition({shouldPrompt}) {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  if (state !== 'granted' && !shouldPrompt) {
    return {status: 'denied'};
  }
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', lat: coords.latitude, lng: coords.longitude}),
      ({code, PERMISSION_DENIED}) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {timeout: 10_000},
    ),
  );
}

function Photo({uri, ...props}) {
  return <Image source={{uri}} {...props} />;
}

export const browserServices = {
  apiUrl: `${window.location.origin}/api`,
  getCurrentTime: () => Date.now(),
  createUuid: () => crypto.randomUUID(),
  keychain,
  openStorage: createAsyncStorage,
  cipher,
  network: createSubscription(
    window,
    ['online', 'offline'],
    () => navigator.onLine,
  ),
  lifecycle: createSubscription(
    document,
    ['visibilitychange'],
    () => !document.hidden,
  ),
  openSocket: (url, token) => new WebSocket(url, token),
  location: {getPosition},
  camera,
  files,
  documents,
  share,
  clipboard,
  links,
  DatePicker: BrowserDatePicker,
  Photo,
};
