import { randomInt } from 'node:crypto';

import { runSimulation } from './scenario';

const DEFAULT_RUN_COUNT = 1_000;

function readPositiveInteger(variableName: string, defaultValue: number) {
  const text = process.env[variableName] ?? String(defaultValue);
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`${variableName} must be a positive integer, received "${text}"`);
  }
  return Number(text);
}

async function main() {
  const seed = readPositiveInteger('SIMULATION_SEED', randomInt(1, 2 ** 31));
  const runCount = readPositiveInteger('SIMULATION_RUNS', DEFAULT_RUN_COUNT);
  console.log(`SIMULATION_SEED=${seed} SIMULATION_RUNS=${runCount}`);
  await runSimulation(seed, runCount);
  console.log(`${runCount} runs passed in ${Math.round(process.uptime())} s`);
}

void main();
