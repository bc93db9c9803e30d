import {expect, test} from '../support';
import {createExtremeFirm, NARROW_SCREEN} from './extremeFirm';
import {Gallery} from './Gallery';

async function listViolations(device, screenNames) {
  const violations = [];
  for await (const name of screenNames) {
    const screenViolations = await device.listAccessibilityViolations();
    violations.push(...screenViolations.map(text => `${name}: ${text}`));
  }
  return violations;
}

test('the signed-out screens pass the WCAG AA checks', async ({openDevice}) => {
  const device = await openDevice(null, NARROW_SCREEN);
  const gallery = await Gallery.open(device);

  const actual = await listViolations(device, gallery.visitSignedOutScreens());

  expect(actual).toEqual([]);
});

for (const role of ['admin', 'worker']) {
  test(`the ${role} screens pass the WCAG AA checks`, async ({openDevice}) => {
    test.slow();
    const firm = await createExtremeFirm();
    const device = await openDevice(null, NARROW_SCREEN);
    const gallery = await Gallery.open(device);
    await gallery.signIn(firm[role]);
    await gallery.waitForSync();

    const actual = await listViolations(device, gallery.visitScreens());

    expect(actual).toEqual([]);
  });
}
