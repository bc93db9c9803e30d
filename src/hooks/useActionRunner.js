import {useSubmit} from './useSubmit';

/** Returns a function that runs an async action, such as opening the dialer, and shows its failure as a toast. */
export function useActionRunner() {
  return useSubmit(action => action(), {showsToast: true}).submit;
}
