import { screen } from '@testing-library/react-native';
import { saveNote } from '@/stains/actions/save-note.action';
import { setUnitSystem } from '@/stains/actions/set-unit-system.action';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getSharedText, launchOnStep, shareSummary, stopGuide } from '../../support/advice-driver';
import {
  createServicesWithCase,
  createServicesWithGuide,
  launchOnCase,
  launchOnGuide,
} from '../../support/app-cases';
import { advanceUntilButton, pressAndDismissSheet, pressButton } from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

test('shares the dated summary without the note', async () => {
  const services = await createServicesWithCase({ material: 'wool', dryCleanOnly: true });
  await saveNote(services, { caseId: CASE_ID, note: 'Private note' });
  await launchOnCase(services);

  await pressButton('Share summary');

  expect(getSharedText(services).split('\n')).toEqual([
    'What to tell the dry cleaner',
    expect.stringMatching(/^Recorded: Jan \d, 2027, \d/),
    'Stain: Coffee',
    'Item: Wool, dry-clean only',
  ]);
});

test('reports a share sheet that does not open', async () => {
  const services = await launchOnCase(await createServicesWithCase({ dryCleanOnly: true }));
  jest.mocked(services.fakes.sharing.shareText).mockRejectedValue(new Error('No activity'));

  await pressButton('Share summary');

  expect(screen.getByText(/^The share sheet did not open/)).toBeVisible();
});

test.each([
  ['metric', '°C', '°F'],
  ['us', '°F', '°C'],
] as const)('shares a guide in %s units', async (unitSystem, expectedUnit, otherUnit) => {
  const services = await createServicesWithGuide();
  await setUnitSystem(services, unitSystem);
  await launchOnCase(services);

  await pressButton('More options');
  await pressAndDismissSheet('Share guide');

  expect(getSharedText(services)).toContain(expectedUnit);
  expect(getSharedText(services)).not.toContain(otherUnit);
});

describe('from the guide menu', () => {
  async function shareGuide() {
    await pressButton('More options');
    await pressAndDismissSheet('Share guide');
  }

  test('opens the share sheet only after the menu is dismissed', async () => {
    const { fakes } = await launchOnGuide();
    await pressButton('More options');

    await pressButton('Share guide');

    expect(fakes.sharing.shareText).not.toHaveBeenCalled();
  });

  test('shares the stages that "Yes, it’s gone" removed from the case', async () => {
    const services = await launchOnGuide();
    await advanceUntilButton('Save and close case');

    await shareGuide();

    expect(getSharedText(services)).toContain('Test the oxygen bleach');
  });

  test('omits a product that was skipped', async () => {
    const services = await launchOnStep({ kind: 'spot_test', cleaningAgent: 'vinegar' });
    await pressButton('Skip this product');

    await shareGuide();

    expect(getSharedText(services)).not.toMatch(/Test the vinegar/);
  });

  test('shares the steps of the illness branch', async () => {
    const services = await launchOnGuide({ stainId: 'vomit' });

    await shareGuide();

    expect(getSharedText(services)).toMatch(
      /If “Yes, or not sure”, skip to step 1\.1.*\n1\.2\. Wash it straight away/s
    );
  });

  test.each<[Partial<TriageDraft>, string]>([
    [{ stainId: 'ballpoint_ink' }, 'Air out the solvent'],
    [{ stainId: 'urine', material: 'denim' }, 'Wash it on its own'],
  ])(
    'for %j, a stain that is gone at the first check leads to "%s"',
    async (answers, expectedTitle) => {
      const services = await launchOnGuide(answers);

      await shareGuide();

      const [, stepNumber] = getSharedText(services).match(/is gone, skip to step (\d+\.1)/)!;
      expect(getSharedText(services)).toContain(`\n${stepNumber}. ${expectedTitle}\n`);
    }
  );

  test('reports a share sheet that does not open', async () => {
    const { fakes } = await launchOnGuide();
    jest.mocked(fakes.sharing.shareText).mockRejectedValue(new Error('No activity'));

    await shareGuide();

    expect(screen.getByText(/^The share sheet did not open/)).toBeVisible();
  });
});

test('lists the product of the step that was open at a stop as possibly used', async () => {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'laundry_detergent' });

  await stopGuide();

  expect(await shareSummary(services)).toContain('Possibly used: Liquid detergent');
});

test('lists a product that was skipped at its application as possibly used', async () => {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'laundry_detergent' });
  await pressButton('Skip this product');

  await stopGuide();

  expect(await shareSummary(services)).toContain('Possibly used: Liquid detergent');
});

test('offers no summary for an item that must be discarded', async () => {
  await launchOnCase(await createServicesWithCase({ stainId: 'mercury' }));

  expect(screen.queryByRole('button', { name: 'Share summary' })).toBeNull();
});
