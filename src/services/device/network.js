import NetInfo from '@react-native-community/netinfo';

// NetInfo otherwise polls a Google address on iOS. The sync loop's own
// requests show whether a connection carries data.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /**
   * Calls `listener` with the current state, then on each change. An unknown
   * state counts as online, so that a request is attempted.
   * @type {(listener: (isOnline: boolean) => void) => () => void}
   */
  subscribe(listener) {
    let wasOnline;
    // NetInfo also emits when only the signal strength changes.
    return NetInfo.addEventListener(({isConnected}) => {
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};
