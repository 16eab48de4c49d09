import { getBundledContent } from '../../../dev/bundled-content';

export const content = getBundledContent();
export const treatableStains = content.stains.filter(stain => !stain.stopCause);
export const treatments = Object.values(content.treatments);
export const stepRecords = Object.entries(content.steps).map(([id, step]) => ({ id, ...step }));
