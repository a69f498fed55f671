import { assert as assertFastCheck } from 'fast-check';

const DEFAULT_SEED = 20270108;

/** Runs a fast-check property with a fixed seed. TEST_SEED chooses another. */
export function assertProperty(property, numRuns = 100) {
  return assertFastCheck(property, {
    seed: Number(process.env.TEST_SEED ?? DEFAULT_SEED),
    numRuns,
  });
}
