const DISMISS_DELAY_MS = 120;

/** iOS refuses to present a sheet or the share dialog while another sheet is being dismissed. */
export function runAfterDismissal(action) {
  setTimeout(() => action(), DISMISS_DELAY_MS);
}
