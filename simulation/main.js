import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {Database} from './Database';
import {Scenario} from './Scenario';
import {buildServer, ServerProcess} from './ServerProcess';

const QUICK_PLAN = {seedCount: 2, paymentCount: 500};
const FULL_PLAN = {seedCount: 10, paymentCount: 1000};
const SEED_TIMEOUT_MS = 600_000;
const MAX_PRINTED_VIOLATION_COUNT = 10;

function addCounts(totals, counts) {
  for (const [name, count] of Object.entries(counts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
}

function printCounts(title, counts) {
  console.log(`\n${title}`);
  for (const [name, count] of Object.entries(counts)) {
    console.log(`  ${name.padEnd(26)}${String(count).padStart(7)}`);
  }
}

async function runScenario(scenario, paymentCount) {
  const timeout = sleep(SEED_TIMEOUT_MS).then(() => {
    throw new Error(`the run exceeded ${SEED_TIMEOUT_MS} ms`);
  });
  try {
    return await Promise.race([scenario.run(paymentCount), timeout]);
  } catch (error) {
    return {counts: {}, violations: [error.stack]};
  } finally {
    scenario.stop();
  }
}

/** @returns {Promise<boolean>} True when every seed passed. Stops at the first that fails. */
async function runSeeds(server, seeds, paymentCount, command) {
  const totals = {payments: {}, records: {}, faults: {}};
  let hasPassed = true;
  for (const seed of seeds) {
    const scenario = new Scenario(server, seed);
    const {counts, violations} = await runScenario(scenario, paymentCount);
    addCounts(totals.payments, counts);
    addCounts(totals.faults, scenario.journal.faultCounts);
    scenario.journal.writes.forEach(({entity}) =>
      addCounts(totals.records, {[entity]: 1}),
    );
    hasPassed = violations.length === 0;
    if (!hasPassed) {
      console.error(
        violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).join('\n'),
      );
      console.error(`seed ${seed} FAILED with ${violations.length} violations`);
      console.error(`Repeat it with: ${command} -- --seed ${seed}`);
      break;
    }
    console.log(`seed ${seed} passed`);
  }
  const faultCount = Object.values(totals.faults).reduce(
    (sum, count) => sum + count,
    0,
  );
  printCounts('Payments that showed a receipt', totals.payments);
  printCounts('Other records', totals.records);
  printCounts('Faults', {...totals.faults, total: faultCount});
  return hasPassed;
}

async function runSimulation() {
  const {values} = parseArgs({
    options: {quick: {type: 'boolean'}, seed: {type: 'string'}},
  });
  const {seedCount, paymentCount} = values.quick ? QUICK_PLAN : FULL_PLAN;
  const seeds = values.seed
    ? [values.seed]
    : Array.from({length: seedCount}, () => randomInt(1e9));
  const command = `npm run ${values.quick ? 'simulate:quick' : 'simulate'}`;

  await buildServer();
  const server = await ServerProcess.create(Database.withSuffix('simulation'));
  await server.dropDatabases();
  await server.start();
  const hasPassed = await runSeeds(server, seeds, paymentCount, command);
  await server.kill();
  // A failed run keeps its database for inspection.
  if (hasPassed) {
    await server.dropDatabases();
  }
  return hasPassed;
}

runSimulation().then(hasPassed => process.exit(hasPassed ? 0 : 1));
