import { screen } from '@testing-library/react-native';
import { launchOnGuide } from '../support/app-cases';
import { finishGuide } from '../support/app-driver';

test('shows the success title for a removed stain', async () => {
  await launchOnGuide();

  await finishGuide('Removed');

  expect(screen.getByText('It’s gone. Nicely done!')).toBeVisible();
});

test('warns of dryer ignition after an oil stain is removed', async () => {
  await launchOnGuide({ stainId: 'cooking_oil' });

  await finishGuide('Removed');

  expect(screen.getByText(/residue can ignite in a dryer/)).toBeVisible();
});

test('shows the heat warning for an improved stain', async () => {
  await launchOnGuide();

  await finishGuide('Improved');

  expect(screen.getByText(/^Keep it away from heat/)).toBeVisible();
});

test('shows the summary for the cleaner when the stain is worse', async () => {
  await launchOnGuide();

  await finishGuide('Worse');

  expect(screen.getByText('What to tell the cleaner')).toBeVisible();
});
