import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';

export function buildTriageAnswers(overrides: Partial<TriageAnswers> = {}): TriageAnswers {
  return {
    stainId: 'coffee',
    item: 'washable',
    material: 'cotton',
    fibres: [],
    color: null,
    dryCleanOnly: false,
    delicate: false,
    fresh: true,
    treatedWith: null,
    heatExposed: false,
    excludedAgents: [],
    ...overrides,
  };
}

export function buildCareLabel(overrides: Partial<CareLabel> = {}): CareLabel {
  return { fibres: [], washInstruction: null, coverCode: null, ...overrides };
}
