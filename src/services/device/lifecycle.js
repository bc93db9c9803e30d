import {AppState} from 'react-native';

export const lifecycle = {
  /** @type {(listener: (isForeground: boolean) => void) => () => void} */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a system prompt and between the two other states.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
