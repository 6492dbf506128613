import { createSettingsStore } from '../../src/stores/settingsStore';
import { createTestServices } from '../support/createTestApp';

it('starts with the defaults', () => {
  expect(createSettingsStore(createTestServices()).getState()).toMatchObject({
    theme: 'paper',
    appearance: 'system',
    visibleStartHour: 6,
    visibleEndHour: 24,
    snap: 15,
    leadMin: 0,
    notificationsOn: false,
    syncOn: false,
    proUnlocked: false,
  });
});

it('keeps the week start of the first launch when the region changes', () => {
  const services = createTestServices();
  services.device.weekStart = 6;
  createSettingsStore(services);

  services.device.weekStart = 0;

  expect(createSettingsStore(services).getState().weekStart).toBe(6);
});

it('resets only the invalid field of stored settings', () => {
  const services = createTestServices();
  services.keyValueStore.setString('settings', '{"theme":"ocean","snap":7}');

  expect(createSettingsStore(services).getState()).toMatchObject({ theme: 'ocean', snap: 15 });
});
