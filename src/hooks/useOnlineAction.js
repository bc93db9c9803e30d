import {commonStrings} from '../constants/strings/common';
import {useStores} from './useStores';

/** For actions that need the server's answer. The calling component must be an observer. */
export function useOnlineAction() {
  const {isOnline} = useStores().sync;

  function requireOnline(action) {
    return isOnline
      ? action
      : {...action, isDisabled: true, detail: commonStrings.needsInternet};
  }

  return {isOnline, requireOnline};
}
