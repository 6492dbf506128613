import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { commit } from '../src/database/commit';
import { openDatabase, runWriter } from '../src/database/database';
import type { Services } from '../src/services/Services';
import { createSettingsStore, type SettingsStore } from '../src/stores/settingsStore';
import { readTimeState } from '../src/stores/timeStore';
import { installBrowserWorkarounds } from './browserWorkarounds';
import { emulateFontScale } from './emulateFontScale';
import { createPreviewServices } from './createPreviewServices';
import { createFixture, type FixtureName } from './fixtures/createFixture';
import { parsePreviewParameters } from './previewParameters';

declare global {
  interface Window {
    /** These let a browser test or the console script the fakes and change the settings. */
    previewServices: Services;
    previewSettings: SettingsStore;
  }
}

async function storeFixture(services: Services, fixtureName: FixtureName) {
  const result = await openDatabase(services.databaseFile, services.keyValueStore);
  if (result.ok) {
    const records = createFixture(fixtureName, readTimeState(services).today);
    await runWriter(result.value, () => commit(result.value, records, services.clock.getNowMs()));
  }
}

async function startPreview() {
  const parameters = parsePreviewParameters(location.search);
  const services = createPreviewServices(parameters);
  const settings = createSettingsStore(services);
  window.previewServices = services;
  window.previewSettings = settings;
  settings.setState({
    ...(parameters.fixture && { hasSeenPaintHint: true }),
    ...(parameters.pro === '1' && { proUnlocked: true }),
    ...parameters.settings,
  });
  if (parameters.fixture) {
    await storeFixture(services, parameters.fixture);
  }
  installBrowserWorkarounds();
  if (parameters.fontScale !== undefined) {
    emulateFontScale(parameters.fontScale);
  }
  createRoot(document.getElementById('root')!).render(<App services={services} settings={settings} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
