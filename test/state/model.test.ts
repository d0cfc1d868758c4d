import { runSimulation } from '../support/model-simulation';

test.each([1, 2, 3])('random play with seed %i agrees with the model', async (seed) => {
  const counts = await runSimulation(seed, 2000);
  for (const kind of ['sendBurst', 'saveMatch', 'deleteMatch', 'restartApp', 'injectedFailures']) {
    expect(counts[kind]).toBeGreaterThan(10);
  }
});
