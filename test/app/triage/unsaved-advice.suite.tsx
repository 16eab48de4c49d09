import { fireEvent, screen } from '@testing-library/react-native';
import { CASE_CLEANUP_COUNT, MAX_CASE_COUNT } from '@/constants/limits';
import { failNextInsert, failProgressWrites, launchOnGuide } from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '../../support/app-driver';
import { buildCaseSeries } from '../../support/case-builders';
import { createTestServices } from '../../support/test-services';

describe('when the first write fails', () => {
  async function submitWithFailingWrite(cause = 'Drink') {
    const services = await launchApp();
    failNextInsert(services);
    await fillTriage(cause, 'Cotton');
    await pressButton('Show first action');
    return services;
  }

  test('shows the error', async () => {
    await submitWithFailingWrite();

    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('still shows the first action', async () => {
    await submitWithFailingWrite();

    expect(screen.getByText(/^Blot .* Do not rub\.$/)).toBeVisible();
  });

  test('still shows the stop advice', async () => {
    await submitWithFailingWrite('Mold');

    expect(screen.getByText('Leave mold to a professional')).toBeVisible();
  });

  test('keeps the answers in Triage', async () => {
    await submitWithFailingWrite();

    await pressButton('Back');

    expect(getControl('button', 'Cotton. Change the item or fabric')).toBeVisible();
  });

  test('reports each retry that fails', async () => {
    const services = await submitWithFailingWrite();
    failNextInsert(services);
    failNextInsert(services);

    await pressButton('Try saving again');
    await pressButton('Try saving again');

    expect(screen.getByText(/^Still not working after 3 tries/)).toBeVisible();
  });

  test('replaces the first error when a retry fails', async () => {
    failNextInsert(await submitWithFailingWrite());

    await pressButton('Try saving again');

    expect(screen.queryByText(/^This case could not be saved/)).toBeNull();
  });

  test('continues to the stored case on a retry', async () => {
    await submitWithFailingWrite();

    await pressButton('Try saving again');

    expect(getControl('button', 'Start full guide')).toBeVisible();
  });
});

test('reports a retry that fails to store a stop', async () => {
  failProgressWrites(await launchOnGuide({ material: 'upholstery_removable_cover' }));
  await pressButton(/^Stop if/);

  await pressButton('Try saving again');

  expect(screen.getByText(/^Still not working after 2 tries/)).toBeVisible();
});

describe('when History is full', () => {
  async function launchAtLimit() {
    const services = createTestServices();
    const finalCases = buildCaseSeries(MAX_CASE_COUNT, {
      state: 'stopped',
      stopReason: 'user_stop',
    });
    for (const stainCase of finalCases) {
      await services.repositories.cases.insertCase(stainCase);
    }
    return launchApp(services);
  }

  async function submitAtLimit() {
    const services = await launchAtLimit();
    await fillTriage('Drink', 'Cotton');
    await pressButton('Show first action');
    return services;
  }

  async function reportBurnAtLimit() {
    await launchAtLimit();
    await pressButton('New stain');
    await pressButton(/I don’t know what it is/);
    await pressButton(/burned or stung/);
  }

  test('gives first aid for a drink after an exposure answer is closed', async () => {
    await reportBurnAtLimit();
    await pressButton(/^(Back|Close)$/);
    await pressButton('Close');

    await pressControl('radio', 'Drink');
    await pressControl('radio', 'Cotton');
    await pressButton('Show first action');

    expect(screen.getByText(/^Blot .* Do not rub\.$/)).toBeVisible();
  });

  test('lets the user withdraw an exposure answer', async () => {
    await reportBurnAtLimit();

    await pressButton('Nobody was affected');

    expect(screen.getByText('Do not treat this at home')).toBeVisible();
  });

  test('asks the user to delete old cases', async () => {
    await submitAtLimit();

    expect(screen.getByText(/^History is full: it holds 500 cases/)).toBeVisible();
  });

  test('deletes nothing before the confirmation', async () => {
    const { repositories } = await submitAtLimit();

    await pressButton('Delete old cases');

    expect(await repositories.cases.countCases()).toBe(MAX_CASE_COUNT);
  });

  test('deletes 50 cases when the confirmation is pressed twice before the next render', async () => {
    const { repositories } = await submitAtLimit();
    await pressButton('Delete old cases');
    const confirmButton = getControl('button', 'Delete 50 cases');

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await waitUntilIdle();

    expect(await repositories.cases.countCases()).toBe(451);
  });

  test('reports no failure after a case is deleted in History', async () => {
    await submitAtLimit();
    await pressButton('Choose cases in History');
    await pressButton(/Coffee/);
    await pressButton('Delete case');
    await pressButton('Delete');

    await pressButton('Back');

    expect(screen.queryByText('Not saved')).toBeNull();
    expect(getControl('button', 'Save this case')).toBeVisible();
  });

  test('replaces the oldest final cases with the new one after the confirmation', async () => {
    const { repositories } = await submitAtLimit();

    await pressButton('Delete old cases');
    await pressButton('Delete 50 cases');

    expect(await repositories.cases.countCases()).toBe(MAX_CASE_COUNT - CASE_CLEANUP_COUNT + 1);
  });
});
