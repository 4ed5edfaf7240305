import { flush, launch, stored } from '../app/testing/testApp';
import { SKINS } from '../skins/skins';
import { memoryStorage } from '../storage/testing/memoryStorage';

test('start as the defaults, and a change is saved at once', () => {
  const app = launch();
  app.settings.change({ sound: false });
  expect(app.relaunch().settings.values).toEqual({
    sound: false,
    haptics: true,
    shakeEnabled: true,
    shakeSensitivity: 'medium',
    selectedSkinId: 'classic',
    quickRolls: false,
    keepAwake: false,
  });
});

test('one invalid setting falls back alone', () => {
  const disk = memoryStorage({ settings: stored({ sound: false, shakeSensitivity: 'violent' }) });
  expect(launch({ disk }).settings.values).toMatchObject({
    sound: false,
    shakeSensitivity: 'medium',
  });
});

test('a paid skin is classic while locked, and comes back with the unlock', () => {
  const { settings, entitlement } = launch();
  const paid = SKINS.find(({ free }) => !free);
  settings.change({ selectedSkinId: paid.id });
  expect(settings.skin.id).toBe('classic');
  entitlement.grant({ purchaseRef: 'order' });
  expect(settings.skin).toBe(paid);
  entitlement.revoke(['order']);
  expect(settings.skin.id).toBe('classic');
});

test.each([
  [false, false, 'missing'],
  [true, true, 'withheld'],
  [true, false, 'ready'],
])('a sensor (present %s, needing permission %s) is %s', async (present, needsAccess, state) => {
  const motionSensor = { isPresent: async () => present, needsAccess: () => needsAccess };
  const { device } = launch({ motionSensor });
  await flush();
  expect(device.sensor).toBe(state);
});
