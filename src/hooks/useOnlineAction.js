import {commonStrings} from '../constants/strings/common';
import {useStores} from './useStores';

/** For actions that need the server's answer. The calling component must be an observer. */
export function useOnlineAction() {
  const {isOnline} = useStores().sync;

  /** With isPending, the action also waits for the records that it concerns to sync. */
  function requireOnline(action, {isPending = false} = {}) {
    if (isOnline && !isPending) {
      return action;
    }
    const detail = isOnline
      ? commonStrings.syncFirst
      : commonStrings.needsInternet;
    return {...action, isDisabled: true, detail};
  }

  return {isOnline, requireOnline};
}
