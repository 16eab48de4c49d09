import { writeFileSync } from 'node:fs';
import { getBundledContent } from '../dev/bundled-content';
import recordedFingerprints from '../test/fixtures/content-fingerprints.json';
import { computeFingerprints, listUnversionedChanges } from './content/fingerprints';

const fingerprints = computeFingerprints(getBundledContent());
const unversionedIds = listUnversionedChanges(recordedFingerprints, fingerprints);
if (unversionedIds.length > 0) {
  console.error(`Steps changed without a higher version: ids=${unversionedIds.join(', ')}`);
  process.exit(1);
}
writeFileSync(
  'test/fixtures/content-fingerprints.json',
  `${JSON.stringify(fingerprints, null, 2)}\n`
);
