import { createCase } from '@/stains/actions/create-case.action';
import type { Services } from '@/stains/interfaces/services.interface';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { createFakeServices } from '../fakes/fake-services';
import {
  buildCase,
  buildCaseAtStep,
  buildNewCaseInput,
  buildTriageDraft,
  CASE_ID,
} from '../support/case-builders';
import { createServicesWithCase, findStoredCase } from './action-setup';

const NEW_CASE_ID = 'new-case';

async function replaceStoredCase(services: Services) {
  await createCase(services, FAKE_CONTENT, {
    ...buildNewCaseInput({ id: NEW_CASE_ID, previousCaseId: CASE_ID }),
    replacedCaseId: CASE_ID,
  });
  return services.repositories.cases.findCase(NEW_CASE_ID);
}

test('inserts a stop as a case that is already stopped', async () => {
  const services = createFakeServices();
  const insertCase = jest.spyOn(services.repositories.cases, 'insertCase');
  const draft = buildTriageDraft({ stainId: 'mildew' });

  await createCase(services, FAKE_CONTENT, buildNewCaseInput({ draft }));

  expect(insertCase).toHaveBeenCalledWith(expect.objectContaining({ stopReason: 'mold' }));
});

test('stores one case and reports success twice when it is repeated', async () => {
  const services = createFakeServices();
  const submitInput = () => createCase(services, FAKE_CONTENT, buildNewCaseInput());

  const results = await Promise.all([submitInput(), submitInput()]);

  expect(results).toEqual(['created', 'created']);
  expect(await services.repositories.cases.countCases()).toBe(1);
});

describe('replacing a case that never started its guide', () => {
  test('deletes it', async () => {
    const services = await createServicesWithCase(buildCase());

    await replaceStoredCase(services);

    expect(await findStoredCase(services)).toBeNull();
  });

  test('moves its note, photo and reminder to the new case', async () => {
    const attachments = {
      note: 'Left cuff',
      photoUri: 'photo.jpg',
      awayReminderAt: getTimeAfter(3600).toISOString(),
    };
    const services = await createServicesWithCase(buildCase(attachments));

    expect(await replaceStoredCase(services)).toMatchObject(attachments);
  });

  test('links the new case to the attempt before the deleted one', async () => {
    const services = await createServicesWithCase(buildCase({ previousCaseId: 'first' }));

    expect(await replaceStoredCase(services)).toMatchObject({ previousCaseId: 'first' });
  });

  test('leaves one case when it is repeated', async () => {
    const services = await createServicesWithCase(buildCase());

    await Promise.all([replaceStoredCase(services), replaceStoredCase(services)]);

    expect(await services.repositories.cases.countCases()).toBe(1);
  });
});

describe('replacing a case that has started its guide', () => {
  test('stops it', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('dish_soap'));

    await replaceStoredCase(services);

    expect(await findStoredCase(services)).toMatchObject({ stopReason: 'user_stop' });
  });

  test('leaves it open when the new case cannot be stored', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('dish_soap'));
    jest
      .spyOn(services.repositories.cases, 'insertCase')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(replaceStoredCase(services)).rejects.toThrow('SQLITE_FULL');

    expect(await findStoredCase(services)).toMatchObject({ state: 'in_progress' });
  });
});
