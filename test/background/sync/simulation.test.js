import { FakeCloud } from '../../../dev/FakeCloud';
import { FakeSyncStore } from '../../../dev/FakeSyncStore';
import { listSimulationSeeds, runSyncSimulation } from '../../support/simulation/runSyncSimulation';

function createFakeBackend() {
  const cloud = new FakeCloud();
  return {
    createStore: () => new FakeSyncStore({ cloud, pageSize: 6 }),
    removeData: (random) => cloud.removeStorage(random.pickItem(['storeReset', 'erasedByUser'])),
  };
}

it.each(listSimulationSeeds(30))('three devices converge without loss for seed %i', async (seed) => {
  await expect(runSyncSimulation(seed, createFakeBackend())).resolves.toBeUndefined();
});
