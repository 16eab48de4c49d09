import { launchOnRunningTimer, START_TIMER_PATTERN } from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  pressButton,
  pressControl,
  setAppState,
} from '../../support/app-driver';

describe('while the notification status call is pending', () => {
  beforeEach(async () => {
    const { notificationStatus } = await launchOnRunningTimer();
    await pressControl('switch', 'Remind me');
    jest.spyOn(notificationStatus, 'getStatus').mockReturnValue(new Promise(() => undefined));
    await setAppState('active');
  });

  test('first aid is shown', async () => {
    await pressButton('Back');
    await fillTriage('Drink', 'Cotton');

    await pressButton('Show first action');

    expect(getControl('button', 'Start full guide')).toBeVisible();
  });

  test('the timer pauses', async () => {
    await pressButton('Pause');

    expect(getControl('button', START_TIMER_PATTERN)).toBeVisible();
  });
});
