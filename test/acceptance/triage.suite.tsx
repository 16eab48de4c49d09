import { screen } from '@testing-library/react-native';
import { findSubmittedCase } from '../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
} from '../support/app-driver';

describe('check 2: normal case creation', () => {
  beforeEach(async () => {
    await launchApp();
    await fillTriage('Drink', 'Cotton');
    await pressControl('radio', 'Fresh, under 1 hour');
    await pressButton('Show first action');
  });

  test('shows the immediate action', () => {
    expect(screen.getByText(/^Blot .* Do not rub\.$/)).toBeVisible();
  });

  test('lists the case in History in state triage', async () => {
    await pressButton('Back');
    await pressButton('History');
    await pressControl('radio', 'Not started');

    expect(getControl('button', /Drink stain/)).toBeVisible();
  });
});

describe('check 3: automatic stop on mold', () => {
  async function submitMold() {
    const services = await launchApp();
    await fillTriage('Mold', 'Wool');
    await pressButton('Show first action');
    return services;
  }

  test('shows Stop with the mold reason', async () => {
    await submitMold();

    expect(screen.getByText('Leave mold to a professional')).toBeVisible();
  });

  test('stores the case as stopped', async () => {
    const services = await submitMold();

    expect(await findSubmittedCase(services)).toMatchObject({
      state: 'stopped',
      stopReason: 'mold',
    });
  });
});

describe('check 4: dry-clean-only stop', () => {
  beforeEach(async () => {
    await launchApp();
    await fillTriage('Drink', 'Cotton');
    await pressControl('switch', 'Dry-clean only');
    await pressButton('Show first action');
  });

  test('shows Stop', () => {
    expect(screen.getByText('This one is for a dry cleaner')).toBeVisible();
  });

  test('offers no guide', () => {
    expect(screen.queryByRole('button', { name: 'Start full guide' })).toBeNull();
  });
});
