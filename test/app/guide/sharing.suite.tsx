import { screen } from '@testing-library/react-native';
import { saveNote } from '@/stains/actions/save-note.action';
import { setUnitSystem } from '@/stains/actions/set-unit-system.action';
import { getSharedText } from '../../support/advice-driver';
import {
  createServicesWithCase,
  createServicesWithGuide,
  launchOnCase,
} from '../../support/app-cases';
import { pressButton } from '../../support/app-driver';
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
  await pressButton('Share this guide');

  expect(getSharedText(services)).toContain(expectedUnit);
  expect(getSharedText(services)).not.toContain(otherUnit);
});
