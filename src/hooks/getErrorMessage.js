import {errorMessages, unknownErrorMessage} from '../constants/strings/errors';

/**
 * Maps an API, network or storage error to the user's words.
 * @param {{code?: string} | null | undefined} error
 * @returns {string}
 */
export function getErrorMessage(error) {
  return errorMessages[error?.code] ?? unknownErrorMessage;
}
