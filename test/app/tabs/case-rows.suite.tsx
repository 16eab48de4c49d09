import { screen } from '@testing-library/react-native';
import { getMsUntilMidnight } from '@/helpers/date.helper';
import { createCase } from '@/stains/actions/create-case.action';
import { getBundledContent } from '../../../dev/bundled-content';
import { seedSampleData } from '../../../dev/sample-data';
import { launchOnStep } from '../../support/advice-driver';
import { createServicesWithCase, START_TIMER_PATTERN } from '../../support/app-cases';
import {
  advanceClock,
  advanceTimers,
  launchApp,
  pressButton,
  setAppState,
} from '../../support/app-driver';
import { buildNewCaseInput, buildTriageDraft } from '../../support/case-builders';
import { createTestServices, type TestServices } from '../../support/test-services';

/** The newest sample case is red wine with a running timer. */
async function launchWithSampleCases(caseCount: number): Promise<TestServices> {
  const services = createTestServices();
  await seedSampleData(services, getBundledContent(), caseCount);
  return launchApp(services);
}

async function countClockReads(services: TestServices): Promise<number> {
  const getNow = jest.spyOn(services.clock, 'getNow');
  await advanceTimers(5000);
  return getNow.mock.calls.length;
}

function getCountdownText(): string {
  return screen.getByText(/^\d+:\d\d$/, { includeHiddenElements: true }).props.children;
}

describe('the subtitle', () => {
  test('names the item, fabric and colour that the user chose', async () => {
    await launchApp(
      await createServicesWithCase({ item: 'carpet', material: 'wool', color: 'white' })
    );

    expect(screen.getByText('White wool carpet · Today')).toBeVisible();
  });

  test('names no fabric when the user gave none', async () => {
    await launchApp(await createServicesWithCase({ stainId: 'general_mold', material: null }));

    expect(screen.getByText('Today')).toBeVisible();
  });

  test('numbers only a later attempt', async () => {
    await launchWithSampleCases(8);

    await pressButton('History');

    expect(screen.getByText(/Attempt/)).toHaveTextContent(/^Attempt 2/);
  });
});

describe('a running case', () => {
  test('opens on its step from Home', async () => {
    await launchWithSampleCases(1);

    await pressButton(/White linen/);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('opens on Case detail from History', async () => {
    await launchWithSampleCases(1);
    await pressButton('History');

    await pressButton(/White linen/);

    expect(screen.getByRole('button', { name: 'Delete case' })).toBeVisible();
  });

  test('says to rinse nine hours into a one-hour soak', async () => {
    const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
    await pressButton(START_TIMER_PATTERN);
    await pressButton('Back');

    await advanceClock(services, 9 * 3600);

    expect(screen.getByRole('button', { name: /Time was up 8 h ago: rinse it now/ })).toBeVisible();
  });

  test('does not count down while Home is not focused', async () => {
    const services = await launchWithSampleCases(1);
    const initialText = getCountdownText();
    await pressButton('Settings');

    await advanceClock(services, 30);

    expect(getCountdownText()).toBe(initialText);
  });

  test('shows the current countdown when Home is focused again', async () => {
    const services = await launchWithSampleCases(1);
    const initialText = getCountdownText();
    await pressButton('Settings');
    await advanceClock(services, 30);

    await pressButton('Back');

    expect(getCountdownText()).not.toBe(initialText);
  });
});

describe('Home, with four cases newer than a soak', () => {
  async function relaunchWithNewerCases(services: TestServices): Promise<void> {
    screen.unmount();
    for (const stainId of ['tea', 'blood', 'grass', 'butter']) {
      const input = buildNewCaseInput({ id: stainId, draft: buildTriageDraft({ stainId }) });
      await createCase(services, getBundledContent(), input);
    }
    await launchApp(services);
  }

  function getCaseRows() {
    return screen.getAllByRole('button', { name: /Cotton\s·/ });
  }

  let services: TestServices;

  beforeEach(async () => {
    services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
    await pressButton(START_TIMER_PATTERN);
  });

  test('lists the soak above the three latest cases', async () => {
    await relaunchWithNewerCases(services);

    expect(getCaseRows()).toHaveLength(4);
    expect(getCaseRows()[0]).toHaveTextContent(/^Coffee/);
  });

  test('says to rinse once the soak is overdue', async () => {
    await relaunchWithNewerCases(services);

    await advanceClock(services, 9 * 3600);

    expect(screen.getByRole('button', { name: /rinse it now/ })).toBeVisible();
  });

  test('omits the soak once it is rinsed', async () => {
    await pressButton('Next step');
    await pressButton('Next step');

    await relaunchWithNewerCases(services);

    expect(getCaseRows()).toHaveLength(3);
  });
});

describe('the clock', () => {
  test('is not read while no timer runs', async () => {
    const services = await launchApp(await createServicesWithCase());

    expect(await countClockReads(services)).toBe(0);
  });

  test('is not read after a countdown has ended', async () => {
    const services = await launchWithSampleCases(1);

    await advanceClock(services, 3600);

    expect(await countClockReads(services)).toBe(0);
  });
});

describe('the day label', () => {
  test('changes at midnight', async () => {
    const { clock } = (await launchApp(await createServicesWithCase())).fakes;
    const msUntilMidnight = getMsUntilMidnight(clock.getNow());

    clock.advanceSeconds(msUntilMidnight / 1000);
    await advanceTimers(msUntilMidnight);

    expect(screen.getByText('Cotton · Yesterday')).toBeVisible();
  });

  test('changes on foreground', async () => {
    const { clock } = (await launchApp(await createServicesWithCase())).fakes;

    clock.advanceSeconds(24 * 3600);
    await setAppState('active');

    expect(screen.getByText('Cotton · Yesterday')).toBeVisible();
  });
});
