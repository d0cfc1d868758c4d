import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { runForceQuits } from './force-quits';
import { runSimulation } from '../support/model-simulation';

async function runSoak() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(2 ** 31)) },
      steps: { type: 'string', default: '1000000' },
      kills: { type: 'string', default: '200' },
    },
  });
  const seed = Number(values.seed);
  console.log(`Seed ${seed}`);
  console.log(`${values.steps} model steps:`, await runSimulation(seed, Number(values.steps)));
  console.log(`${values.kills} force-quits:`, await runForceQuits(seed, Number(values.kills)));
}

runSoak();
