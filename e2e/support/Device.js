import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const isAppAsset = url =>
  url.protocol === 'http:' && !url.pathname.startsWith('/api/');

async function serveAsset(route) {
  await route.fulfill({response: await route.fetch()});
}

/** One phone: a browser context with its own storage, network and permissions. */
export class Device {
  /** What the app handed to the share sheet, clipboard, dialler or SMS composer. */
  outputs = [];
  uncaughtErrors = [];
  #devTools;

  constructor(context) {
    this.context = context;
  }

  static async create(context) {
    const device = new Device(context);
    context.on('weberror', event => device.uncaughtErrors.push(event.error()));
    await context.exposeFunction('recordOutput', output =>
      device.outputs.push(output),
    );
    await context.addInitScript(() =>
      window.addEventListener('deviceoutput', event => {
        event.preventDefault();
        window.recordOutput(event.detail);
      }),
    );
    device.page = await context.newPage();
    device.#devTools = await context.newCDPSession(device.page);
    return device;
  }

  async openApp() {
    await this.page.goto('/');
  }

  /** Discards all of the app's memory and starts it again, also while offline. */
  async reopenApp() {
    await this.page.reload();
  }

  /** Signs in from a fresh install. */
  async signIn({email, password}) {
    const {page} = this;
    await page.getByRole('button', {name: 'Skip'}).click();
    await page.getByLabel('Email or phone').fill(email);
    await page.getByLabel('Password', {exact: true}).fill(password);
    await page.getByRole('button', {name: 'Sign in', exact: true}).click();
    await expect(this.getTab('Menu')).toBeVisible();
  }

  getTab(name) {
    return this.page.getByRole('tab', {name}).last();
  }

  getButton(name) {
    return this.page.getByRole('button', {name}).filter({visible: true});
  }

  /** Ignores the screens that the navigator keeps mounted but hidden. */
  getText(text, options) {
    return this.page.getByText(text, options).filter({visible: true});
  }

  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  async goOffline() {
    // A phone has the app installed, so its own files load without a network.
    await this.context.route(isAppAsset, serveAsset);
    // Chromium treats a page served this way as public, and blocks its sockets.
    await this.#setPermission('loopback-network', 'granted');
    await this.#setOffline(true);
  }

  async goOnline() {
    await this.#setOffline(false);
    await this.context.unroute(isAppAsset, serveAsset);
  }

  async grantLocation({lat = 6.6885, lng = -1.6244} = {}) {
    await this.context.setGeolocation({latitude: lat, longitude: lng});
    await this.#setPermission('geolocation', 'granted');
  }

  denyLocation() {
    return this.#setPermission('geolocation', 'denied');
  }

  grantCamera() {
    return this.#setPermission('camera', 'granted');
  }

  denyCamera() {
    return this.#setPermission('camera', 'denied');
  }

  /** Presses `control` and answers the document picker or camera with `file`. */
  async pickFile(control, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      control.click(),
    ]);
    await chooser.setFiles(file);
  }

  /** Presses `control` and returns the file that it shares. */
  async receiveSharedFile(control) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      control.click(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      path: await download.path(),
    };
  }

  /** Presses `control` and answers the date picker with `date`. */
  async pickDate(control, date) {
    await control.click();
    await this.getField('Selected date').fill(date);
    await this.page.getByRole('button', {name: 'OK', exact: true}).click();
  }

  /** @param {'share' | 'clipboard' | 'dialer' | 'sms'} type */
  async waitForOutput(type) {
    const findOutput = () => this.outputs.findLast(item => item.type === type);
    await expect.poll(findOutput).toBeDefined();
    return findOutput();
  }

  async listAccessibilityViolations() {
    const {violations} = await new AxeBuilder({page: this.page})
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  }

  async #setOffline(offline) {
    await this.context.setOffline(offline);
    // Without this, navigator.onLine is true again after a reload.
    await this.#devTools.send('Network.overrideNetworkState', {
      offline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  // Playwright can grant a permission but has no call that denies one.
  async #setPermission(name, setting) {
    const {targetInfo} = await this.#devTools.send('Target.getTargetInfo');
    await this.#devTools.send('Browser.setPermission', {
      permission: {name},
      setting,
      browserContextId: targetInfo.browserContextId,
    });
  }
}
