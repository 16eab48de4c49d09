import { screen } from '@testing-library/react-native';
import { getBundledContent } from '../../../dev/bundled-content';
import { seedSampleData } from '../../../dev/sample-data';
import { fillTriage, launchApp, pressButton, pressControl } from '../../support/app-driver';
import { createTestServices } from '../../support/test-services';

async function launchOnHistory(caseCount: number) {
  const services = createTestServices();
  await seedSampleData(services, getBundledContent(), caseCount);
  await launchApp(services);
  await pressButton('History');
}

test('lists cases newest first under their days', async () => {
  await launchOnHistory(2);

  const texts = screen.getAllByText(/^(Today|Yesterday|Red wine|Cooking oil)$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Today',
    'Red wine',
    'Yesterday',
    'Cooking oil',
  ]);
});

test('lists only the cases in the chosen state', async () => {
  await launchOnHistory(3);

  await pressControl('radio', 'Stopped');

  const titles = screen.getAllByText(/^(Red wine|Cooking oil|Mold)$/);
  expect(titles.map(title => title.props.children)).toEqual(['Mold']);
});

test('offers all cases when a filter has no match', async () => {
  await launchOnHistory(1);
  await pressControl('radio', 'Paused');

  await pressButton('Show all cases');

  expect(screen.getByText('Red wine')).toBeVisible();
});

test('shows a case that was created while History was not focused', async () => {
  await launchOnHistory(1);

  await fillTriage('Drink', 'Cotton');
  await pressButton('Show first action');
  await pressButton('Back');

  expect(screen.getByText('Drink stain')).toBeVisible();
});
