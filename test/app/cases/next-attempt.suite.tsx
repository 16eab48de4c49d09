import { screen } from '@testing-library/react-native';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { launchOnStep, relaunchOnCaseDetail } from '../../support/advice-driver';
import { findSubmittedCase, launchOnCase, launchOnGuide } from '../../support/app-cases';
import { finishGuide, launchApp, pressButton, pressControl } from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

async function startNextAttempt() {
  await pressButton('Try another round');
  await pressButton('Show first action');
  await pressButton('Start full guide');
}

test('the next attempt is a linked case of an old stain with the same heat answer', async () => {
  const services = await launchOnGuide({ heatExposed: true });
  await finishGuide('Improved');

  await pressButton('Try another round');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    previousCaseId: CASE_ID,
    fresh: false,
    heatExposed: true,
  });
});

test('pre-fills the Vinegar chip when the answers are revised after the vinegar step', async () => {
  const services = await launchOnStep(
    { kind: 'apply', cleaningAgent: 'vinegar' },
    { material: 'wool' }
  );
  screen.unmount();
  services.fakes.clock.advanceSeconds(2 * 60 * 60);
  await launchOnCase(services);

  await pressButton('Answer again');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ treatedProducts: ['soap', 'vinegar'] });
});

test('offers an attempt without the product that failed its test', async () => {
  const services = await launchOnStep({ kind: 'spot_test', cleaningAgent: 'oxygen_bleach' });
  await pressButton('Failed');
  await finishGuide('Improved');

  await startNextAttempt();

  const { steps } = (await findSubmittedCase(services))!.guide!;
  expect(steps.map(step => step.cleaningAgent)).not.toContain('oxygen_bleach');
});

test('choosing the fabric after the mild guide starts a linked attempt', async () => {
  const services = await launchOnGuide({ material: 'unknown' });
  await finishGuide('Improved');

  await pressButton(/Choose the fabric/);
  await pressControl('radio', 'Polyester');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    previousCaseId: CASE_ID,
    material: 'polyester',
  });
});

describe('after the rinse-only guide', () => {
  async function openWashQuestion() {
    const services = await launchOnGuide({ treated: true, treatedProducts: ['bleach'] });
    await finishGuide('Unchanged');
    await pressButton('Try another round');
    return services;
  }

  test('a confirmed wash starts an attempt that is treated with soap', async () => {
    const services = await openWashQuestion();

    await pressButton('Yes, fully washed');
    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({ treatedWith: 'soap' });
  });

  test('no attempt starts before the wash', async () => {
    await openWashQuestion();

    await pressButton(/^Not yet/);

    expect(screen.getByText(/^Once it is dry .* wash it .* try another round\./)).toBeVisible();
  });
});

test('advises a professional after two attempts without change', async () => {
  await launchOnGuide();
  await finishGuide('Unchanged');
  await startNextAttempt();

  await finishGuide('Unchanged');

  expect(screen.getByText('Time for a professional')).toBeVisible();
});

test('still advises a professional after the first attempt is deleted', async () => {
  const services = await launchOnGuide();
  await finishGuide('Unchanged');
  await startNextAttempt();
  await finishGuide('Unchanged');
  screen.unmount();

  await deleteCases(services, [CASE_ID]);
  services.fakes.notifications.tapReminder('id-1');
  await launchApp(services);

  expect(screen.getByText('Time for a professional')).toBeVisible();
});

describe('Case detail of a second attempt', () => {
  beforeEach(async () => {
    const services = await launchOnGuide();
    await finishGuide('Improved');
    await startNextAttempt();
    await relaunchOnCaseDetail(services, /In progress/);
  });

  test('shows the attempt number', () => {
    expect(screen.getByText('Attempt 2')).toBeVisible();
  });

  test('links to the first attempt, which links back', async () => {
    await pressButton(/Previous attempt/);

    expect(screen.getByRole('button', { name: /Next attempt/ })).toBeVisible();
  });
});

test('lists the bleach of an earlier attempt in the summary', async () => {
  await launchOnGuide({ treated: true, treatedProducts: ['bleach'] });
  await finishGuide('Unchanged');
  await pressButton('Try another round');
  await pressButton('Yes, fully washed');
  await pressButton('Show first action');
  await pressButton('Start full guide');

  await finishGuide('Worse');

  expect(screen.getByText(/^Chlorine bleach, /)).toBeVisible();
});

test('offers no further attempt from a case that already has a later one', async () => {
  const services = await launchOnGuide();
  await finishGuide('Improved');
  await pressButton('Try another round');
  await pressButton('Show first action');

  screen.unmount();
  await launchOnCase(services);

  expect(screen.queryByRole('button', { name: 'Try another round' })).toBeNull();
});
