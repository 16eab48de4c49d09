import { setProductMissing } from '@/stains/actions/set-product-missing.action';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { CASE_ID } from '../support/case-builders';
import { createServicesWithReminder, findStoredCase, findStoredTimer } from './action-setup';

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithReminder();
});

function setMissing(agent: CleaningAgent, isMissing: boolean, caseId: string | null = CASE_ID) {
  return setProductMissing(services, FAKE_CONTENT, { agent, isMissing, caseId });
}

async function listMissingAgents(): Promise<CleaningAgent[]> {
  return (await services.repositories.preferences.getPreferences()).missingAgents;
}

async function listApplicationIds(): Promise<string[]> {
  const steps = (await findStoredCase(services))?.guide?.steps ?? [];
  return steps.filter(step => step.kind === 'apply').map(step => step.id);
}

test('keeps each of several products that are marked concurrently', async () => {
  await Promise.all([setMissing('vinegar', true), setMissing('alcohol', true)]);

  expect(await listMissingAgents()).toEqual(['vinegar', 'alcohol']);
});

test('refits the guide of caseId to the alternative', async () => {
  await setMissing('vinegar', true);

  expect(await listApplicationIds()).toEqual(['dish_soap', 'oxygen_bleach']);
});

test('restoring a product restores its step', async () => {
  await setMissing('vinegar', true);

  await setMissing('vinegar', false);

  expect(await listApplicationIds()).toEqual(['dish_soap', 'vinegar']);
});

test('changes no guide when caseId is null', async () => {
  await setMissing('vinegar', true, null);

  expect(await listApplicationIds()).toEqual(['dish_soap', 'vinegar']);
});

test('stores the preference when the case is deleted', async () => {
  await setMissing('vinegar', true, 'deleted-case');

  expect(await listMissingAgents()).toEqual(['vinegar']);
});

test('keeps the running timer of another product', async () => {
  const expectedTimer = await findStoredTimer(services);

  await setMissing('vinegar', true);

  expect(await findStoredTimer(services)).toEqual(expectedTimer);
});

test('cancels the reminder of a step that the refit removes', async () => {
  await setMissing('dish_soap', true);
  await drainDeviceQueues(services);

  expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
});
