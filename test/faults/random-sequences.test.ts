import fc from 'fast-check';
import { type Command, getLinkedCaseId, OPERATION_NAMES, runCommand } from './commands';
import {
  expectAppendOnlyLogs,
  expectFinalCasesUnchanged,
  expectNoChangeAfterRejection,
  expectNoDataLoss,
  expectNoOrphansAfterRestart,
  expectTimersOnStoredSteps,
} from './invariants';
import { createPopulatedDevice, INITIAL_CASES } from './populated-device';

// deleteAllData is rare, because the commands after it find almost no case to act on.
const operationArbitrary = fc.oneof(
  {
    weight: 99,
    arbitrary: fc.constantFrom(...OPERATION_NAMES.filter(name => name !== 'deleteAllData')),
  },
  { weight: 1, arbitrary: fc.constant('deleteAllData' as const) }
);

const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  operation: operationArbitrary,
  caseId: fc.constantFrom(
    ...INITIAL_CASES.map(({ id }) => id),
    'new-case',
    getLinkedCaseId('harm-reported')
  ),
  fault: fc.option(fc.record({ callIndex: fc.nat({ max: 12 }), persistent: fc.boolean() }), {
    freq: 3,
  }),
});

const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

test('the storage invariants hold across random actions, restarts, clock changes and failures', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async commands => {
    const device = await createPopulatedDevice();
    let storedData = await device.readData();
    for (const command of commands) {
      const result = await runCommand(device, command, storedData);
      storedData = result.after;
      expectNoDataLoss(result, device);
      expectFinalCasesUnchanged(result);
      expectAppendOnlyLogs(result);
      expectNoChangeAfterRejection(result);
      expectTimersOnStoredSteps(result);
    }
    await expectNoOrphansAfterRestart(device);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 40, unbiased: true });
});
