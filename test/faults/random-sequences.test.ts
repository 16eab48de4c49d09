import fc from 'fast-check';
import {
  buildTarget,
  CLOCK_OPERATIONS,
  type Command,
  type CommandResult,
  getLinkedCaseId,
  OPERATION_NAMES,
  runCommand,
} from './commands';
import type { FaultInjector } from './fault-injector';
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

const sequenceArbitrary = fc.array(
  fc.record({ command: commandArbitrary, isRepeated: fc.boolean() }),
  { maxLength: 60, size: 'max' }
);
const PARAMETERS = { seed: 20270108, numRuns: 30, unbiased: true };

function expectInvariants(result: CommandResult, device: FaultInjector): void {
  expectNoDataLoss(result, device);
  expectFinalCasesUnchanged(result);
  expectAppendOnlyLogs(result);
  expectNoChangeAfterRejection(result);
  expectTimersOnStoredSteps(result);
}

test('the storage invariants hold across random actions, repeats, restarts, clock changes and failures', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async sequence => {
    const device = await createPopulatedDevice();
    let storedData = await device.readData();
    for (const { command, isRepeated } of sequence) {
      const target = buildTarget(storedData, command.caseId);
      const result = await runCommand(device, command, storedData, target);
      expectInvariants(result, device);
      storedData = result.after;
      if (isRepeated) {
        // The same arguments again: a second tap, or a retry after the fault.
        const repeat = await runCommand(device, { ...command, fault: null }, storedData, target);
        expectInvariants(repeat, device);
        if (command.fault === null && !CLOCK_OPERATIONS.includes(command.operation)) {
          expect(repeat.after).toEqual(storedData);
        }
        storedData = repeat.after;
      }
    }
    await expectNoOrphansAfterRestart(device);
  });

  await fc.assert(property, PARAMETERS);
});

test('the sequences repeat every operation', () => {
  const repeatedOperations = fc
    .sample(sequenceArbitrary, PARAMETERS)
    .flat()
    .filter(({ isRepeated }) => isRepeated)
    .map(({ command }) => command.operation);

  expect(new Set(repeatedOperations)).toEqual(new Set(OPERATION_NAMES));
});
