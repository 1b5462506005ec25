import * as fc from 'fast-check';

import { runScenario } from '@/test/simulation/FaultSimulation';
import { scenarioArbitrary } from '@/test/simulation/faultSteps';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 2_000;

test(
  'no sequence of faults loses a recording, leaves the phones in disagreement or unlocks Pro',
  () =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        expect(await runScenario(scenario)).toEqual([]);
      }),
      { numRuns: SEQUENCE_COUNT, seed: SEED, includeErrorInReport: true },
    ),
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
