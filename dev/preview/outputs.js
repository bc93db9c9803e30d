const NOTICE_DURATION_MS = 4000;

/**
 * Shows what a phone would hand to another app, unless a listener of the
 * `deviceoutput` event, such as an end-to-end test, cancels it.
 */
function reportOutput(detail, description) {
  const event = new CustomEvent('deviceoutput', {detail, cancelable: true});
  if (!window.dispatchEvent(event)) {
    return;
  }
  const notice = document.createElement('div');
  notice.className = 'output-notice';
  notice.dataset.description = description;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

export const share = {
  async shareText({title, message}) {
    reportOutput({type: 'share', title, message}, `Share sheet\n\n${message}`);
  },

  async shareFile({fileName, mimeType, bytes}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.download = fileName;
    link.click();
  },
};

export const clipboard = {
  copyText(text) {
    reportOutput({type: 'clipboard', text}, `Clipboard\n\n${text}`);
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};

export const links = {
  async openDialer(phone) {
    reportOutput({type: 'dialer', phone}, `Dialler: ${phone}`);
  },

  async openSmsComposer(phone, body) {
    reportOutput({type: 'sms', phone, body}, `SMS to ${phone}\n\n${body}`);
  },
};
