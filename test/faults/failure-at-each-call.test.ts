import type { Case } from '@/stains/interfaces/case.interface';
import { type CommandResult, OPERATION_NAMES, runCommand } from './commands';
import type { FaultInjector } from './fault-injector';
import {
  expectNoChangeAfterRejection,
  expectNoDataLoss,
  expectNoOrphansAfterRestart,
  expectTimersOnStoredSteps,
} from './invariants';
import { createPopulatedDevice, getTargetCaseId } from './populated-device';

/** A reminder that cannot be scheduled is turned off, and the action reports that. */
function omitAwayReminders(cases: Case[]): Case[] {
  return cases.map(stainCase => ({ ...stainCase, awayReminderAt: null }));
}

describe.each(OPERATION_NAMES.filter(name => name !== 'advanceClock'))(
  '%s with a failure at each call',
  operation => {
    const caseId = getTargetCaseId(operation);
    const runs: Array<{ device: FaultInjector; result: CommandResult }> = [];
    let baselineResult: CommandResult;

    beforeAll(async () => {
      const baselineDevice = await createPopulatedDevice();
      const before = await baselineDevice.readData();
      baselineResult = await runCommand(baselineDevice, { operation, caseId, fault: null }, before);
      for (let callIndex = 0; callIndex < baselineResult.callCount; callIndex += 1) {
        for (const persistent of [false, true]) {
          const device = await createPopulatedDevice();
          const fault = { callIndex, persistent };
          runs.push({
            device,
            result: await runCommand(device, { operation, caseId, fault }, before),
          });
        }
      }
    });

    test('rejects when its first call fails', () => {
      expect(runs[0].result.rejected).toBe(true);
    });

    test('logs each failure that does not reject', () => {
      for (const { device } of runs.filter(run => !run.result.rejected)) {
        expect(device.services.fakes.logger.entries.join()).toContain('injected_failure');
      }
    });

    test('stores either the whole change or nothing', () => {
      for (const { result } of runs) {
        expectNoChangeAfterRejection(result);
      }
      for (const { result } of runs.filter(run => !run.result.rejected)) {
        expect(omitAwayReminders(result.after.cases)).toEqual(
          omitAwayReminders(baselineResult.after.cases)
        );
        expect(result.after.favourites).toEqual(baselineResult.after.favourites);
        expect(result.after.preferences).toEqual(baselineResult.after.preferences);
      }
    });

    test('keeps each timer on a step of its case', () => {
      for (const { result } of runs) {
        expectTimersOnStoredSteps(result);
      }
    });

    test('loses no case, note or photo', () => {
      for (const { device, result } of runs) {
        expectNoDataLoss(result, device);
      }
    });

    test('leaves no orphan photo or reminder after a restart', async () => {
      for (const { device } of runs) {
        await expectNoOrphansAfterRestart(device);
      }
    });
  }
);
