import {useEffect, useRef, useState} from 'react';
import {showToast} from '../components/feedback/Toast';
import {getErrorMessage} from './getErrorMessage';

/**
 * Runs an async action one call at a time and keeps its failure as a message.
 * The lock is a ref, because several taps can arrive before the next render.
 */
export function useSubmit(action, {showsToast = false} = {}) {
  const isLocked = useRef(false);
  const [state, setState] = useState({isSubmitting: false, errorMessage: null});

  // Unlocks after the render that follows the action, by which time a screen
  // that navigated away has unmounted and cannot be tapped again.
  useEffect(() => {
    if (state.isSettled) {
      isLocked.current = false;
    }
  }, [state]);

  async function submit(...args) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setState({isSubmitting: true, errorMessage: null});

    let errorMessage = null;
    try {
      await action(...args);
    } catch (error) {
      errorMessage = getErrorMessage(error);
      if (!error?.code) {
        console.error(error);
      }
    }
    if (errorMessage && showsToast) {
      showToast(errorMessage, 'danger');
    }
    setState({isSubmitting: false, isSettled: true, errorMessage});
  }

  return {
    submit,
    isSubmitting: state.isSubmitting,
    errorMessage: state.errorMessage,
  };
}
