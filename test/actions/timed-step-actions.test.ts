import { deleteCases } from '@/stains/actions/delete-cases.action';
import { restartGuide } from '@/stains/actions/restart-guide.action';
import { setSupplyChecked } from '@/stains/actions/set-supply-checked.action';
import { skipProduct } from '@/stains/actions/skip-product.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { Services } from '@/stains/interfaces/services.interface';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { EMPTY_DATA, readStoredData } from '../repository/stored-data';
import { CASE_ID } from '../support/case-builders';
import {
  createServicesWithReminder,
  getStoredCase,
  listReminders,
  reopenStep,
  sendAnswer,
} from './action-setup';

describe.each<[string, (services: Services) => Promise<void>]>([
  ['answerStep', services => sendAnswer(services, 'dish_soap', 'done')],
  ['reopenPreviousStep', services => reopenStep(services, 'blot')],
  [
    'skipProduct',
    services => skipProduct(services, FAKE_CONTENT, { caseId: CASE_ID, agent: 'dish_soap' }),
  ],
  ['restartGuide', services => restartGuide(services, buildUpdatedContent(), CASE_ID)],
  ['stopCase', services => stopCase(services, { caseId: CASE_ID, reason: 'user_stop' })],
])('%s on a timed step', (_name, runAction) => {
  test('cancels the reminder', async () => {
    const services = await createServicesWithReminder();

    await runAction(services);

    expect(await listReminders(services)).toEqual([]);
  });

  test('ignores a final case', async () => {
    const services = await createServicesWithReminder();
    await stopCase(services, { caseId: CASE_ID, reason: 'human_exposure' });
    const stoppedCase = await getStoredCase(services);

    await runAction(services);

    expect(await getStoredCase(services)).toEqual(stoppedCase);
  });

  test('ignores a deleted case', async () => {
    const services = await createServicesWithReminder();
    await deleteCases(services, [CASE_ID]);

    await runAction(services);

    expect(await readStoredData(services.repositories)).toEqual(EMPTY_DATA);
  });
});

test.each<[string, (services: Services) => Promise<void>]>([
  ['an outdated step event', services => sendAnswer(services, 'blot', 'done')],
  [
    'a supply tick',
    services => setSupplyChecked(services, { caseId: CASE_ID, supplyId: 'cloth', isChecked: true }),
  ],
])('%s keeps the reminder of the current step', async (_description, runAction) => {
  const services = await createServicesWithReminder();

  await runAction(services);

  expect(await listReminders(services)).toHaveLength(1);
});
