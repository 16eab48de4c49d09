import { screen } from '@testing-library/react-native';
import { getControl, launchApp, pressButton, pressControl } from '../support/app-driver';

describe('the entry of a common stain on Home', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Coffee');
  });

  test('shows its first action after one tap', () => {
    expect(screen.getByText(/^Blot .* Do not rub\.$/)).toBeVisible();
  });

  test('pre-fills Triage with the stain', async () => {
    await pressButton('Start case from this');

    expect(getControl('radio', 'Coffee')).toBeSelected();
  });

  test('does not pre-fill the fabric that was previewed by default', async () => {
    await pressButton('Start case from this');

    expect(getControl('radio', 'Cotton')).not.toBeSelected();
  });

  test('pre-fills a fabric that the user chose', async () => {
    await pressButton(/Shown for cotton/);
    await pressControl('radio', 'Denim');

    await pressButton('Start case from this');

    expect(getControl('radio', 'Denim')).toBeSelected();
  });
});
