import { subscribeToChanges } from '../../../src/database/database';
import { createTestApp, restartApp } from '../createTestApp';
import { FaultySyncStore } from './FaultySyncStore';
import { History } from './History';
import {
  assertConvergence,
  assertFinalState,
  assertServerKeepsSavedVersions,
  assertUnsentVersionsArePending,
} from './invariants';
import { Random } from './Random';
import { createInitialRecords, runRandomAction } from './randomActions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const FINAL_ROUND_COUNT = 3;
const MS_PER_HOUR = 3_600_000;
const CLOCK_JUMPS_MS = [-24, -1, 1, 24, 24 * 365 * 50].map((hours) => hours * MS_PER_HOUR);

/** Returns the seeds 1 to `SYNC_SEED_COUNT`, or to `defaultCount` if that variable is not set. */
export function listSimulationSeeds(defaultCount) {
  return Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? defaultCount) }, (_, index) => index + 1);
}

class Simulation {
  history = new History();
  devices = [];

  constructor(seed, backend) {
    this.random = new Random(seed);
    this.backend = backend;
  }

  async addDevice() {
    const store = new FaultySyncStore(await this.backend.createStore(), this.random, this.history);
    const services = { syncStore: store, createId: () => this.random.createId() };
    const device = { store, isBusy: false, isPartitioned: false };
    this.attachApp(device, await createTestApp({ services, isPro: true }));
    store.runConcurrentStep = () => this.runStepDuringSave(device);
    this.devices.push(device);
    return device;
  }

  attachApp(device, app) {
    device.app = app;
    subscribeToChanges(app.database, ({ changes, origin }) => {
      if (origin === 'local') {
        this.history.recordChanges(changes);
      }
    });
  }

  editDevice({ app }) {
    // A clock that often stands still gives concurrent edits equal timestamps.
    app.services.clock.nowMs += this.random.pickItem([0, 0, 1_000]);
    return runRandomAction(app, this.random, this.history);
  }

  /** The store is connected only here, so that the engine's retry timer cannot make a run depend on real time. */
  async syncDevice(device) {
    const { stores, tasks } = device.app;
    device.isBusy = true;
    device.store.isConnected = !device.isPartitioned;
    await (stores.settings.getState().syncOn
      ? tasks.syncEngine.syncNow()
      : tasks.syncEngine.setEnabled(true));
    device.store.isConnected = false;
    await assertUnsentVersionsArePending(device.app, this.history);
    device.isBusy = false;
  }

  /** Edits the device that is saving, or edits and syncs an idle one, which can cause a save conflict. */
  async runStepDuringSave(device) {
    const idleDevice = this.random.pickItem(this.devices.filter(({ isBusy }) => !isBusy));
    if (idleDevice && this.random.getBoolean(40)) {
      idleDevice.isBusy = true;
      await this.editDevice(idleDevice);
      await this.syncDevice(idleDevice);
    } else {
      await this.editDevice(device);
    }
  }

  async restartDevice(device) {
    device.store.store = await this.backend.createStore();
    this.attachApp(device, await restartApp(device.app));
  }

  /** The first batch that writes a sync state is rolled back and ends the cycle, as a killed process would. */
  async crashDuringSync(device) {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const restoreWrites = device.app.services.databaseFile.failWrites();
    device.store.hasFaults = false;
    await this.syncDevice(device);
    device.store.hasFaults = true;
    restoreWrites();
    warnSpy.mockRestore();
    await this.restartDevice(device);
  }

  async removeCloudData() {
    await this.backend.removeData(this.random);
    this.history.savedAtById.clear();
  }

  async checkServer() {
    await assertServerKeepsSavedVersions(await this.backend.createStore(), this.history);
  }

  runStep() {
    const device = this.random.pickItem(this.devices);
    const { app } = device;
    const runChosenStep = this.random.pickWeighted([
      [100, () => this.editDevice(device)],
      [56, () => this.syncDevice(device)],
      [10, () => (device.isPartitioned = this.random.getBoolean(35))],
      [8, () => (app.services.clock.nowMs += this.random.pickItem(CLOCK_JUMPS_MS))],
      [3, () => this.restartDevice(device)],
      [5, () => this.crashDuringSync(device)],
      [6, () => this.checkServer()],
      [4, () => Promise.all(this.devices.map((each) => this.syncDevice(each)))],
      [2, () => app.tasks.syncEngine.setEnabled(false)],
      [1, () => this.removeCloudData()],
    ]);
    return runChosenStep();
  }

  /** Ends all faults, syncs every device, then adds an empty one that shows what the server holds. */
  async convergeDevices() {
    for (const device of this.devices) {
      device.isPartitioned = false;
      device.store.hasFaults = false;
      await this.restartDevice(device);
    }
    for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex++) {
      for (const device of this.devices) {
        await this.syncDevice(device);
      }
    }
    const newDevice = await this.addDevice();
    newDevice.store.hasFaults = false;
    await this.syncDevice(newDevice);
  }
}

/**
 * Runs random actions, faults and sync cycles on three apps, and rejects if an invariant fails.
 * `backend.createStore()` returns a new `SyncStore` on one shared account; it is called for each app launch.
 * `backend.removeData(random)` removes the account's cloud data. Both may return a promise.
 */
export async function runSyncSimulation(seed, backend) {
  const simulation = new Simulation(seed, backend);
  for (let deviceIndex = 0; deviceIndex < DEVICE_COUNT; deviceIndex++) {
    await simulation.addDevice();
  }
  await createInitialRecords(simulation.devices[0].app);
  for (const device of simulation.devices) {
    await simulation.syncDevice(device);
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await simulation.runStep();
  }
  await simulation.checkServer();
  await simulation.convergeDevices();

  const apps = simulation.devices.map(({ app }) => app);
  await assertConvergence(apps);
  await assertFinalState(apps[0], simulation.history);
}
