import { screen } from '@testing-library/react-native';
import { launchOnCaseDetail } from '../../support/app-cases';
import { setAppState } from '../../support/app-driver';

test('shows a 12-hour time when the 24-hour setting is off', async () => {
  await launchOnCaseDetail();

  expect(screen.getByText(/^Today, \d+:\d\d\s[AP]M$/)).toBeVisible();
});

test('applies a changed 24-hour setting on return to the foreground', async () => {
  const { fakes } = await launchOnCaseDetail();
  fakes.locale.setUses24HourClock(true);

  await setAppState('active');

  expect(screen.getByText(/^Today, \d\d:\d\d$/)).toBeVisible();
});
