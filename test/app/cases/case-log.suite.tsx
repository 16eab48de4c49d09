import { screen } from '@testing-library/react-native';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import {
  launchOnStep,
  relaunchOnCaseDetail,
  shareSummary,
  stopGuide,
} from '../../support/advice-driver';
import { buildCareLabel } from '../../support/answer-builders';
import {
  createServicesWithCase,
  findStoredCase,
  launchOnCase,
  START_TIMER_PATTERN,
} from '../../support/app-cases';
import { finishGuide, launchApp, pressButton } from '../../support/app-driver';

describe('after the bleach test fails on coffee', () => {
  const BLEACH_TEST = { kind: 'spot_test', cleaningAgent: 'oxygen_bleach' } as const;

  test('Case detail counts the steps before it as done', async () => {
    const services = await launchOnStep(BLEACH_TEST);
    const expectedCount = (await findStoredCase(services))!.currentStepIndex;

    await pressButton('Failed');
    await relaunchOnCaseDetail(services, /In progress/);

    expect(screen.getByText(new RegExp(`^${expectedCount} of \\d+$`))).toBeVisible();
  });

  test('Case detail names the failed product', async () => {
    const services = await launchOnStep(BLEACH_TEST);

    await pressButton('Failed');
    await relaunchOnCaseDetail(services, /In progress/);

    expect(screen.getByText(/^Failed the spot test: oxygen bleach/)).toBeVisible();
  });
});

test('the summary lists a soak that ran before its test was reopened and failed', async () => {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
  await pressButton(START_TIMER_PATTERN);
  await pressButton('Back a step');
  await pressButton('Failed');

  await stopGuide();

  expect(await shareSummary(services)).toContainEqual(
    expect.stringMatching(/^Already used: .*oxygen bleach/)
  );
});

test('the summary omits the product of a step that was completed by mistake', async () => {
  const services = await launchOnStep({ kind: 'apply' });
  await pressButton('Next step');
  await pressButton('Back a step');

  await stopGuide();

  expect(await shareSummary(services)).toEqual(['Stain: Coffee', 'Item: Cotton']);
});

test.each<[Partial<TriageDraft>, string[]]>([
  [{ stainId: 'scorch' }, [expect.stringMatching(/^Stain: [^,]*scorch[^,]*$/i)]],
  [{ stainId: 'general_mold' }, [expect.stringMatching(/^Stain: Mold[^,]*$/)]],
  [{ careLabel: buildCareLabel({ fibres: ['suede'] }) }, ['Stain: Coffee', 'Item: Suede']],
  [{ stainId: null, careLabel: buildCareLabel({ coverCode: 'X' }) }, ['Item: Cleaning code X']],
])('the summary of a stop on %j has only what the user said', async (answers, expectedLines) => {
  const services = await launchOnCase(await createServicesWithCase({ material: null, ...answers }));

  expect(await shareSummary(services)).toEqual(expectedLines);
});

test.each<Partial<TriageDraft>>([
  { stainId: 'general_mold' },
  { careLabel: buildCareLabel({ fibres: ['suede'] }) },
])('Case detail of a stop on %j shows no default answer', async answers => {
  await launchApp(await createServicesWithCase({ material: null, ...answers }));

  await pressButton(/Stopped/);

  expect(screen.queryByText(/fresh|unknown fabric|no heat|dry.clean/i)).toBeNull();
});

test('the summary of a second attempt on wool lists vinegar and no unknown product', async () => {
  const services = await launchOnStep(
    { kind: 'apply', cleaningAgent: 'vinegar' },
    { material: 'wool' }
  );
  await finishGuide('Improved');
  await pressButton('Try another round');
  await pressButton('Show first action');
  await pressButton('Start full guide');

  await stopGuide();

  expect(await shareSummary(services)).toContain('Already used: Wool wash, white vinegar');
});
