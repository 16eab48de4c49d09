import { act, screen } from '@testing-library/react-native';
import { startTimer } from '@/stains/actions/start-timer.action';
import { createServicesWithReminder, sendAnswer } from '../actions/action-setup';
import { advanceClock, launchApp, setAppState, waitUntilIdle } from '../support/app-driver';
import { buildCaseAtStep, CASE_ID } from '../support/case-builders';
import type { TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createServicesWithReminder();
});

describe('the phone', () => {
  test('vibrates once when a timer ends while Home is open', async () => {
    await launchApp(services);

    await advanceClock(services, 300);
    await advanceClock(services, 1);

    expect(services.fakes.vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('does not vibrate before the end', async () => {
    await launchApp(services);

    await advanceClock(services, 299);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });

  test('does not vibrate for the timer of a step that was left', async () => {
    await sendAnswer(services, 'dish_soap', 'done');
    await launchApp(services);

    await advanceClock(services, 300);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });

  test('does not vibrate for a timer that ended in the background', async () => {
    await launchApp(services);
    await setAppState('background');
    services.fakes.clock.advanceSeconds(600);

    await setAppState('active');
    await advanceClock(services, 1);

    expect(services.fakes.vibration.vibrate).not.toHaveBeenCalled();
  });
});

test('a tapped reminder opens its step while another case is open', async () => {
  await services.repositories.cases.insertCase(buildCaseAtStep('vinegar', { id: 'case-2' }));
  await startTimer(services, { caseId: 'case-2', stepId: 'vinegar' });
  services.fakes.notifications.tapReminder(CASE_ID);
  await launchApp(services);
  await advanceClock(services, 20);

  act(() => services.fakes.notifications.tapReminder('case-2'));
  await waitUntilIdle();

  expect(screen.getByRole('timer')).toHaveTextContent(/9:40/);
});
