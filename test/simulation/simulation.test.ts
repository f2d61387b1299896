import { runSimulation } from './scenario';

const SEED = 1;
const RUN_COUNT = 100;

jest.setTimeout(180_000);

it('loses no edit, overwrites nothing unseen and converges on a faulty network', async () => {
  await expect(runSimulation(SEED, RUN_COUNT)).resolves.toBeUndefined();
});
