import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { launchOnStep } from './advice-driver';
import { pressButton, pressControl } from './app-driver';
import type { TestServices } from './test-services';

/** Launches the app on the oxygen bleach test of coffee on cotton. */
export function launchOnBleachTest(answers?: Partial<TriageDraft>): Promise<TestServices> {
  return launchOnStep({ kind: 'spot_test', cleaningAgent: 'oxygen_bleach' }, answers);
}

export async function openSuppliesSheet(): Promise<void> {
  await pressButton('All steps');
  await pressControl('radio', 'Supplies');
}
