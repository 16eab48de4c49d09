import { screen } from '@testing-library/react-native';
import { createServicesWithGuide, launchOnGuide } from '../../support/app-cases';
import { advanceUntilButton, launchApp, pressButton } from '../../support/app-driver';
import { createTestServices } from '../../support/test-services';

test('includes only the first try and the closing', async () => {
  await launchOnGuide();

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 1 of 7');
});

test('grows after "Not yet"', async () => {
  await launchOnGuide();
  await advanceUntilButton('Not yet');

  await pressButton('Not yet');

  expect(screen.getByRole('progressbar').props['aria-valuemax']).toBeGreaterThan(7);
});

test('is the same on Home', async () => {
  await launchApp(await createServicesWithGuide());

  expect(screen.getByText(/step.1.of.7$/)).toBeVisible();
});

test('is that of the first try on an entry', async () => {
  await launchApp(createTestServices());

  await pressButton('Coffee');

  expect(screen.getByText(/7.steps.+if the first try works$/)).toBeVisible();
});

test('marks the other steps as optional in All steps', async () => {
  await launchOnGuide();

  await pressButton('All steps');

  expect(screen.getByText('Only if a mark remains')).toBeVisible();
});
