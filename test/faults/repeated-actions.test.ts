import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { drainDeviceQueues } from '../fakes/fake-services';
import { createTestDatabase, queryColumn } from '../fakes/test-database';
import { EMPTY_DATA } from '../repository/stored-data';
import {
  buildTarget,
  CLOCK_OPERATIONS,
  OPERATION_NAMES,
  OPERATIONS,
  type OperationName,
} from './commands';
import type { FaultInjector } from './fault-injector';
import { buildDatabaseFile, createPopulatedDevice, getTargetCaseId } from './populated-device';

const REPAIR_OPERATIONS: OperationName[] = ['refreshTimers', 'reconcileStorage', 'restartApp'];

async function readDeviceState({ services, readData }: FaultInjector) {
  await drainDeviceQueues(services);
  return {
    ...(await readData()),
    reminders: services.fakes.notifications.getScheduledReminders(),
    photoFileNames: [...services.fakes.photoStorage.fileNames],
  };
}

/** Each call of runOperation passes the same arguments, as a page does before its next render. */
async function prepareOperation(operation: OperationName) {
  const device = await createPopulatedDevice();
  const target = buildTarget(await device.readData(), getTargetCaseId(operation));
  return { device, runOperation: () => OPERATIONS[operation](device, target) };
}

describe.each(OPERATION_NAMES.filter(name => !CLOCK_OPERATIONS.includes(name)))('%s', operation => {
  test('changes nothing when it is repeated a second later', async () => {
    const { device, runOperation } = await prepareOperation(operation);
    await runOperation();
    const expectedState = await readDeviceState(device);
    device.services.fakes.clock.advanceSeconds(1);

    await runOperation();

    expect(await readDeviceState(device)).toEqual(expectedState);
  });

  test('has the effect of one call when it is called twice concurrently', async () => {
    const single = await prepareOperation(operation);
    await single.runOperation();
    const { device, runOperation } = await prepareOperation(operation);

    await Promise.all([runOperation(), runOperation()]);

    expect(await readDeviceState(device)).toEqual(await readDeviceState(single.device));
  });
});

test.each(
  OPERATION_NAMES.filter(name => ![...CLOCK_OPERATIONS, ...REPAIR_OPERATIONS].includes(name))
)('the first call of %s changes its target', async operation => {
  const { device, runOperation } = await prepareOperation(operation);
  const initialState = await readDeviceState(device);

  await runOperation();

  expect(await readDeviceState(device)).not.toEqual(initialState);
});

test('OPERATIONS covers every action that writes a row', () => {
  const commandsSource = readFileSync(path.join(__dirname, 'commands.ts'), 'utf8');

  const uncoveredFileNames = readdirSync(path.join(__dirname, '../../src/stains/actions'))
    .filter(fileName => fileName.endsWith('.action.ts'))
    .filter(fileName => !commandsSource.includes(`/${path.basename(fileName, '.ts')}'`));

  // database-reset.test.ts covers resetDatabase, and signalTimerEnd only reads.
  expect(uncoveredFileNames).toEqual(['reset-database.action.ts', 'signal-timer-end.action.ts']);
});

test('every table is populated and is part of the compared data', async () => {
  const database = await createTestDatabase(await buildDatabaseFile());

  const tableNames = queryColumn(database, "SELECT name FROM sqlite_master WHERE type = 'table'");
  const emptyTableNames = tableNames.filter(
    name => queryColumn(database, `SELECT 1 FROM ${name}`).length === 0
  );

  expect(tableNames.sort()).toEqual(Object.keys(EMPTY_DATA).sort());
  expect(emptyTableNames).toEqual([]);
});
