// Writes every screen in each of its states to build/screenshots/<state>/.
import demoLogins from '../../dev/demoLogins.json';
import {test} from '../support';
import {createExtremeFirm, NARROW_SCREEN} from './extremeFirm';
import {FLOWS} from './flows';
import {Gallery} from './Gallery';

const MAX_PAGE_COUNT = 3;
const DATA_ROUTES = /\/api\/(?!auth\/)/;

/** Runs in the page. Returns false when nothing can scroll further. */
function scrollDown() {
  const container = document.querySelector('[role=dialog]') ?? document;
  const scroller = [...container.querySelectorAll('div')].find(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight - element.scrollTop - element.clientHeight > 24,
  );
  if (scroller) {
    scroller.scrollTop += scroller.clientHeight - 48;
  }
  return Boolean(scroller);
}

async function captureScreen(gallery, name, pageCount = 1) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const path = `build/screenshots/${name}-${pageNumber}.png`;
    await gallery.page.screenshot({path});
    if (
      pageNumber === pageCount ||
      !(await gallery.page.evaluate(scrollDown))
    ) {
      return;
    }
    await gallery.waitUntilSettled();
  }
}

async function captureScreens(gallery, prefix, pageCount) {
  for await (const name of gallery.visitScreens()) {
    await captureScreen(gallery, `${prefix}-${name}`, pageCount);
  }
}

async function captureFlows(gallery, group) {
  for (const [name, screenName, runStep] of FLOWS[group]) {
    await gallery.openScreen(screenName);
    await runStep(gallery.device);
    await gallery.waitUntilSettled();
    await captureScreen(gallery, `flows/${group}-${name}`, MAX_PAGE_COUNT);
  }
}

async function rejectOutboxItems(route) {
  const results = route
    .request()
    .postDataJSON()
    .items.map(({id, entity}) => ({
      id,
      status: 'rejected',
      error: {
        code: 'validation_failed',
        field: entity === 'payment' ? 'amountPesewas' : 'addressText',
      },
    }));
  await route.fulfill({json: {results, changes: {}}});
}

async function openSyncedGallery(device, account) {
  const gallery = await Gallery.open(device);
  await gallery.signIn(account);
  await gallery.waitForSync();
  return gallery;
}

async function recordUnsyncedChanges(gallery) {
  await gallery.page.evaluate(
    async ({customerId, agreementId}) => {
      const {customers, payments} = window.gallery.root;
      await customers.update(customerId, {
        addressText: 'Suame, by the station',
      });
      await payments.record({
        id: crypto.randomUUID(),
        agreementId,
        amountPesewas: 2000,
        method: 'cash',
      });
    },
    await gallery.findRecordIds(),
  );
}

for (const [state, contextOptions] of [['filled'], ['narrow', NARROW_SCREEN]]) {
  test(`${state}: signed out`, async ({openDevice}) => {
    const gallery = await Gallery.open(await openDevice(null, contextOptions));
    for await (const name of gallery.visitSignedOutScreens()) {
      await captureScreen(
        gallery,
        `${state}/signedOut-${name}`,
        MAX_PAGE_COUNT,
      );
    }
  });
}

test('flows: signed out', async ({openDevice}) => {
  const gallery = await Gallery.open(await openDevice());
  await gallery.page.evaluate(() =>
    window.gallery.root.session.markIntroSeen(),
  );
  await captureFlows(gallery, 'signedOut');
});

test('flows: refused items', async ({openDevice}) => {
  const gallery = await openSyncedGallery(
    await openDevice(),
    demoLogins.worker,
  );
  await gallery.page.route('**/outbox', rejectOutboxItems);
  await recordUnsyncedChanges(gallery);
  await gallery.page.waitForFunction(
    () => window.gallery.root.outbox.pendingCount === 0,
  );
  for (const name of ['WorkerHome', 'Settings']) {
    await gallery.openScreen(name);
    await captureScreen(gallery, `flows/refused-${name}`, MAX_PAGE_COUNT);
  }
});

test('flows: own firm', async ({admin, sale, openDevice}) => {
  await admin.createPayment(sale);
  const gallery = await openSyncedGallery(await openDevice(), admin);
  await captureFlows(gallery, 'ownFirm');
});

test('flows: crash', async ({openDevice}) => {
  const gallery = await openSyncedGallery(
    await openDevice(),
    demoLogins.worker,
  );
  // Rendering the screen without its required params throws.
  await gallery.page.evaluate(() => window.gallery.showScreen('Agreement'));
  await captureScreen(gallery, 'flows/recovery');
});

for (const [role, login] of Object.entries(demoLogins)) {
  test(`flows: ${role}`, async ({openDevice}) => {
    const gallery = await openSyncedGallery(await openDevice(), login);
    await captureFlows(gallery, role);
  });

  test(`filled and no results: ${role}`, async ({openDevice}) => {
    const gallery = await openSyncedGallery(await openDevice(), login);
    for await (const name of gallery.visitScreens()) {
      await captureScreen(gallery, `filled/${role}-${name}`, MAX_PAGE_COUNT);
      const searchField = gallery.page.getByRole('searchbox');
      if (await searchField.isVisible()) {
        await searchField.fill('Zanzibar');
        await gallery.waitUntilSettled();
        await captureScreen(gallery, `noResults/${role}-${name}`);
      }
    }
  });

  test(`narrow: ${role}`, async ({openDevice}) => {
    const firm = await createExtremeFirm();
    const device = await openDevice(null, NARROW_SCREEN);
    const gallery = await openSyncedGallery(device, firm[role]);
    await captureScreens(gallery, `narrow/${role}`, MAX_PAGE_COUNT);
  });

  test(`empty: ${role}`, async ({admin, openDevice}) => {
    const account = role === 'admin' ? admin : await admin.createWorker();
    const gallery = await openSyncedGallery(await openDevice(), account);
    await captureScreens(gallery, `empty/${role}`);
  });

  test(`loading: ${role}`, async ({openDevice}) => {
    const gallery = await Gallery.open(await openDevice());
    await gallery.holdRequests(DATA_ROUTES);
    await gallery.signIn(login);
    await captureScreens(gallery, `loading/${role}`);
  });

  test(`error: ${role}`, async ({openDevice}) => {
    const gallery = await Gallery.open(await openDevice());
    await gallery.page.route(DATA_ROUTES, route =>
      route.fulfill({status: 500}),
    );
    await gallery.signIn(login);
    await captureScreens(gallery, `error/${role}`);
  });

  test(`offline and unsynced: ${role}`, async ({openDevice}) => {
    const gallery = await openSyncedGallery(await openDevice(), login);
    await gallery.loadScreens();
    await gallery.device.goOffline();
    await captureScreens(gallery, `offline/${role}`);
    await recordUnsyncedChanges(gallery);
    await captureScreens(gallery, `unsynced/${role}`);
  });
}
