import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { launchOnGuide } from './app-cases';
import { advanceUntilButton, pressButton, pressControl } from './app-driver';
import type { TestServices } from './test-services';

/** Launches the app on the oxygen bleach test of coffee on cotton. */
export async function launchOnBleachTest(answers?: Partial<TriageDraft>): Promise<TestServices> {
  const services = await launchOnGuide(answers);
  await advanceUntilButton('Not yet');
  await pressButton('Not yet');
  return services;
}

export async function openSuppliesSheet(): Promise<void> {
  await pressButton('All steps');
  await pressControl('radio', 'Supplies');
}
