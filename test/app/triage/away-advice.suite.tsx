import { screen } from '@testing-library/react-native';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { createServicesWithCase, findSubmittedCase, launchOnCase } from '../../support/app-cases';
import { launchApp, pressButton, pressControl, setAppState } from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

const WATER_PATTERN = /^Cold water helps/;
const NO_WATER_PATTERN = /^No water/;
const REMIND_PATTERN = /^Remind me/;
const DENIED_PATTERN = /^Notifications are off/;

describe('on Immediate Action and Stop', () => {
  async function openSheet(answers?: Partial<TriageDraft>) {
    const services = await launchOnCase(await createServicesWithCase(answers));
    await pressButton(/Not at home/);
    return services.fakes.notifications;
  }

  test.each<[Partial<TriageDraft>, RegExp]>([
    [{ material: 'cotton' }, WATER_PATTERN],
    [{ material: 'silk' }, NO_WATER_PATTERN],
    [{ dryCleanOnly: true }, NO_WATER_PATTERN],
  ])('coffee on %j gets %s', async (answers, expectedLine) => {
    await openSheet(answers);

    expect(screen.getByText(expectedLine)).toBeVisible();
  });

  test('is not offered for a whole load', async () => {
    await launchOnCase(await createServicesWithCase({ stainId: 'greying' }));

    expect(screen.queryByRole('button', { name: /Not at home/ })).toBeNull();
  });

  test('a stopped case offers no reminder', async () => {
    await openSheet({ dryCleanOnly: true });

    expect(screen.queryByRole('button', { name: REMIND_PATTERN })).toBeNull();
  });

  test('reading the advice asks for no permission', async () => {
    const notifications = await openSheet();

    expect(notifications.getPermissionRequestCount()).toBe(0);
  });

  test('schedules a reminder for the case', async () => {
    const notifications = await openSheet();

    await pressButton(REMIND_PATTERN);

    expect(notifications.getScheduledReminders()).toMatchObject([{ caseId: CASE_ID }]);
  });

  test('cancels the reminder', async () => {
    const notifications = await openSheet();
    await pressButton(REMIND_PATTERN);

    await pressButton('Cancel reminder');

    expect(notifications.getScheduledReminders()).toEqual([]);
  });

  test('explains a denied permission', async () => {
    const notifications = await openSheet();
    notifications.setGrantsPermission(false);

    await pressButton(REMIND_PATTERN);

    expect(screen.getByText(DENIED_PATTERN)).toBeVisible();
  });

  test('explains a permission that was revoked after the reminder was set', async () => {
    const notifications = await openSheet();
    await pressButton(REMIND_PATTERN);

    notifications.setGrantsPermission(false);
    await setAppState('active');

    expect(screen.getByText(DENIED_PATTERN)).toBeVisible();
  });
});

describe('on an entry', () => {
  async function openSheet() {
    const services = await launchApp();
    await pressButton(/^Coffee/);
    await pressButton(/Not at home/);
    return services;
  }

  test('advises no water while the fabric is only the previewed default', async () => {
    await openSheet();

    expect(screen.getByText(NO_WATER_PATTERN)).toBeVisible();
  });

  test('advises water once the user confirms a water-safe fabric', async () => {
    await openSheet();

    await pressControl('switch', /washable cotton/);

    expect(screen.getByText(WATER_PATTERN)).toBeVisible();
  });

  test('the reminder opens a case that leads to Triage', async () => {
    const services = await openSheet();
    const { notifications } = services.fakes;
    await pressButton(REMIND_PATTERN);
    screen.unmount();

    notifications.tapReminder(notifications.getScheduledReminders()[0].caseId);
    await launchApp(services);
    await pressButton('Fit the guide to my item');

    expect(screen.getByRole('switch', { name: /Already treated/ })).toBeVisible();
  });

  test('setting the reminder again replaces the case with the current choices', async () => {
    const { repositories } = await openSheet();
    await pressButton(REMIND_PATTERN);
    await pressButton('Cancel reminder');
    await pressButton('Close');
    await pressControl('radio', /^White/);
    await pressButton(/Not at home/);

    await pressButton(REMIND_PATTERN);

    expect(await repositories.cases.findCase('id-1')).toBeNull();
    expect(await repositories.cases.findCase('id-2')).toMatchObject({ color: 'white' });
  });

  test('starting a case replaces the one that the reminder created', async () => {
    const services = await openSheet();
    await pressButton(REMIND_PATTERN);
    await pressButton('Close');
    await pressButton('Start case from this');
    await pressControl('radio', 'Cotton');

    await pressButton('Show first action');

    expect(await services.repositories.cases.findCase('id-1')).toBeNull();
  });

  test('a denied permission creates no case', async () => {
    const services = await openSheet();
    services.fakes.notifications.setGrantsPermission(false);

    await pressButton(REMIND_PATTERN);

    expect(await findSubmittedCase(services)).toBeNull();
  });
});
