import { screen } from '@testing-library/react-native';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { launchOnStep, stopGuide } from '../../support/advice-driver';
import { buildCareLabel } from '../../support/answer-builders';
import {
  createServicesWithCase,
  findSubmittedCase,
  launchOnCase,
  START_TIMER_PATTERN,
} from '../../support/app-cases';
import { pressButton, pressControl } from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

const PRODUCT_RINSE = { kind: 'rinse', isFollowUp: true } as const;

test.each<[Partial<TriageDraft>, string]>([
  [{ dryCleanOnly: true }, 'This one is for a dry cleaner'],
  [{ careLabel: buildCareLabel({ fibres: ['suede'] }) }, 'This material needs a specialist'],
  [{ material: 'fur' }, 'This material needs a specialist'],
  [{ careLabel: buildCareLabel({ coverCode: 'X' }) }, 'Code X allows no liquid'],
  [{ item: 'carpet', material: 'jute' }, 'Water can ruin this fibre'],
])('a stop on %j is titled "%s"', async (answers, expectedTitle) => {
  await launchOnCase(await createServicesWithCase(answers));

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('opens the entry that the explanation quotes', async () => {
  await launchOnCase(await createServicesWithCase({ stainId: 'general_unknown_chemical' }));

  await pressButton('Mercury');

  expect(screen.getByText(/Mercury gives off invisible poisonous vapour/)).toBeVisible();
});

test('shows the safety advice of a treatable entry', async () => {
  await launchOnCase(await createServicesWithCase({ stainId: 'super_glue', dryCleanOnly: true }));

  expect(screen.getByText(/^If cloth is glued to skin/)).toBeVisible();
});

test.each<[Partial<TriageDraft>, RegExp]>([
  [{ stainId: 'nail_polish', item: 'down' }, /ask for spot or wet cleaning/],
  [{ stainId: 'burn_hole', item: 'upholstery' }, /^Is it a seat belt or child harness/],
  [{ stainId: 'bleach_spill', item: 'soft_toy' }, /^After a hazardous spill, replace the toy/],
  [{ stainId: 'bleach_spill', item: 'flame_resistant' }, /replace it even if it looks fine/],
])('a stop on %j cautions %s', async (answers, expectedPattern) => {
  await launchOnCase(await createServicesWithCase(answers));

  expect(screen.getByText(expectedPattern)).toBeVisible();
});

test.each<[Partial<TriageDraft>, RegExp]>([
  [{ material: 'silk', delicate: true }, /sponge the product out/],
  [{ stainId: 'general_mold' }, /sponge the product out/],
  [{ item: 'carpet', material: 'jute' }, /blot up the product/],
  [{ item: 'carpet', material: 'silk', delicate: true }, /blot up the product/],
  [{ stainId: 'super_glue', dryCleanOnly: true }, /keeps harming it/],
  [{ dryCleanOnly: true }, /blot up the product/],
])('a stop on %j after bleach says to %s', async (answers, expectedPattern) => {
  await launchOnCase(
    await createServicesWithCase({ ...answers, treated: true, treatedProducts: ['bleach'] })
  );

  expect(screen.getByText(expectedPattern)).toBeVisible();
});

test('warns about the airbag after a stop on wet upholstery', async () => {
  await launchOnStep({ kind: 'apply' }, { item: 'upholstery' });

  await stopGuide();

  expect(screen.getByText(/^A wet car seat/)).toBeVisible();
});

test('omits the seat belt caution once the user has ruled one out', async () => {
  await launchOnStep({ kind: 'apply' }, { item: 'upholstery' });

  await stopGuide();

  expect(screen.queryByText(/^Is it a seat belt or child harness/)).toBeNull();
});

describe('"Choose the fabric"', () => {
  const UNKNOWN_SOFA: Partial<TriageDraft> = { item: 'upholstery', material: null };

  test('leads to a guide when only the unknown fabric stopped the case', async () => {
    await launchOnCase(
      await createServicesWithCase({ ...UNKNOWN_SOFA, stainId: 'permanent_marker' })
    );
    await pressButton(/Choose the fabric/);
    await pressControl('radio', 'Polyester');

    await pressButton('Show first action');

    expect(screen.getByRole('button', { name: 'Start full guide' })).toBeVisible();
  });

  test('is not offered when no fabric has a guide', async () => {
    await launchOnCase(await createServicesWithCase({ ...UNKNOWN_SOFA, stainId: 'petrol' }));

    expect(screen.queryByRole('button', { name: /Choose the fabric/ })).toBeNull();
  });
});

test('sends no carpet to a dry cleaner', async () => {
  await launchOnCase(await createServicesWithCase({ item: 'carpet', dryCleanOnly: true }));

  expect(screen.getByText(/call a professional cleaner who can come to you/)).toBeVisible();
  expect(screen.queryByText(/dry cleaner/)).toBeNull();
});

test.each([
  ['washable', /^Rinse off any product/],
  ['upholstery', /^Sponge off any product/],
] as const)('a stop with a product on %s says %s', async (item, expectedAction) => {
  await launchOnStep(PRODUCT_RINSE, { item });

  await stopGuide();

  expect(screen.getByText(expectedAction)).toBeVisible();
});

test('keeps the dryer warning when a guide for oil is stopped', async () => {
  await launchOnStep(PRODUCT_RINSE, { stainId: 'cooking_oil' });

  await stopGuide();

  expect(screen.getByText(/in a dryer/)).toBeVisible();
});

test('names plain water when its spot test stops the case', async () => {
  await launchOnStep(
    { kind: 'spot_test', cleaningAgent: null },
    { stainId: 'toothpaste', material: 'unknown' }
  );

  await pressButton('Failed');

  expect(screen.getByText(/^Failed the spot test: plain water/)).toBeVisible();
});

describe('"Tapped by mistake"', () => {
  async function stopRunningSoak() {
    const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
    await pressButton(START_TIMER_PATTERN);
    await pressButton(/^Stop if the fabric/);
    return services;
  }

  test('returns to the step with its timer running', async () => {
    await stopRunningSoak();

    await pressButton('Tapped by mistake');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('continues the same attempt in a linked case', async () => {
    const services = await stopRunningSoak();

    await pressButton('Tapped by mistake');

    expect(await findSubmittedCase(services)).toMatchObject({
      previousCaseId: CASE_ID,
      attemptNumber: 1,
    });
  });

  test('is not offered on a stop from Triage', async () => {
    await launchOnCase(await createServicesWithCase({ dryCleanOnly: true }));

    expect(screen.queryByRole('button', { name: 'Tapped by mistake' })).toBeNull();
  });
});
