import { screen } from '@testing-library/react-native';
import { TechniqueIllustration } from '@/stains/components/illustration/TechniqueIllustration';
import {
  createServicesWithCase,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
} from '../../support/app-cases';
import { pressButton, pressControl } from '../../support/app-driver';

test('illustrates the action with the fabric and colour of the case', async () => {
  await launchOnCase(await createServicesWithCase({ material: 'wool', color: 'dark' }));

  expect(screen.UNSAFE_getByType(TechniqueIllustration.type).props).toMatchObject({
    technique: 'blot',
    material: 'wool',
    color: 'dark',
  });
});

describe('"Change answers"', () => {
  async function changeAnswers() {
    const services = await launchOnCase(await createServicesWithCase());
    await pressButton('Change answers');
    await pressControl('switch', 'Dryer, iron or hot water used');
    return services;
  }

  test('stores the changed answers as a first attempt', async () => {
    const services = await changeAnswers();

    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({
      material: 'cotton',
      heatExposed: true,
      attemptNumber: 1,
    });
  });

  test('deletes the replaced case', async () => {
    const services = await changeAnswers();

    await pressButton('Show first action');

    expect(await findStoredCase(services)).toBeNull();
  });

  test('keeps the case when Triage is left without submitting', async () => {
    await changeAnswers();

    await pressButton(/^(Back|Close)$/);

    expect(screen.getByRole('button', { name: 'Start full guide' })).toBeVisible();
  });
});

test('offers to choose a fabric that is not known', async () => {
  await launchOnCase(await createServicesWithCase({ material: 'unknown' }));

  expect(screen.getByRole('button', { name: /Choose the fabric/ })).toBeVisible();
});

test('asks for fresh air and gloves after chlorine bleach with vinegar', async () => {
  await launchOnCase(
    await createServicesWithCase({ treated: true, treatedProducts: ['bleach', 'vinegar'] })
  );

  expect(screen.getByText(/^Open a window/)).toBeVisible();
});

test.each([
  ['bleach', /^Open a window/],
  ['commercial_remover', /Blot or lift off any product/],
] as const)('replaces "Let it dry" for mud with %s on it', async (product, expectedPattern) => {
  await launchOnCase(
    await createServicesWithCase({
      stainId: 'general_mud',
      treated: true,
      treatedProducts: [product],
    })
  );

  expect(screen.getByText(expectedPattern)).toBeVisible();
});
