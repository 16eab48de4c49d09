import { fireEvent, screen } from '@testing-library/react-native';
import { emulateAndroid, pressSystemBack } from '../../support/android-driver';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../../support/app-driver';

const EXPOSURE_TITLE = 'If anyone was exposed, get help now';

describe.each([
  ['Home', 'Home'],
  ['Library', 'Library'],
  ['Triage', 'New stain'],
])('the search of %s', (_pageName, buttonName) => {
  beforeEach(async () => {
    await launchApp();
    await pressButton(buttonName);
  });

  test('shows the exposure notice above the results', async () => {
    await typeText('Search stains', 'bleach in my eyes');

    const texts = screen.getAllByText(new RegExp(`^(${EXPOSURE_TITLE}|Bleach spill)$`));
    expect(texts.map(text => text.props.children)).toEqual([EXPOSURE_TITLE, 'Bleach spill']);
  });

  test('shows the exposure notice when nothing matches', async () => {
    await typeText('Search stains', 'she is unconscious');

    expect(screen.getByText(EXPOSURE_TITLE)).toBeVisible();
  });

  test('shows no exposure notice for a cosmetic', async () => {
    await typeText('Search stains', 'eye shadow');

    expect(screen.queryByText(EXPOSURE_TITLE)).toBeNull();
  });

  test('leads from an empty result through the unknown-stain questions to Triage', async () => {
    await typeText('Search stains', '12345');

    await pressButton(/I don’t know what it is/);
    expect(screen.getByText('First, any of these signs?')).toBeVisible();
    await pressButton('Close');

    expect(getControl('button', 'Show first action')).toBeVisible();
  });
});

test.each(['Home', 'Library'])('system Back clears the search of %s', async tabName => {
  emulateAndroid();
  await launchApp();
  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  await waitUntilIdle();
  await typeText('Search stains', 'merlot');

  await pressSystemBack();

  expect(screen.queryByDisplayValue('merlot', { includeHiddenElements: true })).toBeNull();
});

describe('after a result of Home is opened', () => {
  beforeEach(async () => {
    await launchApp();
    await typeText('Search stains', 'merlot');
    await pressButton(/Red wine/);
  });

  test('going back keeps the query', async () => {
    await pressButton('Back');

    expect(screen.getByDisplayValue('merlot')).toBeVisible();
  });

  test('creating a case clears the query', async () => {
    await pressButton('Start case from this');
    await pressControl('radio', 'Cotton');
    await pressButton('Show first action');
    await pressButton(/^(Back|Close)$/);

    expect(screen.getByText('Latest cases')).toBeVisible();
  });
});

describe('text in the search of Triage', () => {
  test('must be resolved even when the fabric makes a stop certain', async () => {
    await launchApp();
    await pressButton('New stain');
    await typeText('Search stains', 'petrol');
    await pressControl('radio', 'Wool');
    await pressControl('switch', /Dry-clean only/);

    await pressButton('Show first action');

    expect(screen.getByText('Choose a result below, or clear the search.')).toBeVisible();
  });

  test('leaves the chosen stain selected once it is deleted', async () => {
    await launchApp();
    await fillTriage('Drink', 'Cotton');
    await pressButton(/Change the stain/);

    await typeText('Search stains', 'p');
    await typeText('Search stains', '');

    expect(getControl('radio', 'Drink')).toBeSelected();
  });
});
