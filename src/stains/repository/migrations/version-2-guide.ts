import type { StepKind, Technique } from '@/stains/interfaces/codes.interface';
import type { Guide, GuideSection, Step, Supply } from '@/stains/interfaces/guide.interface';

type Version1Step = Omit<
  Step,
  'section' | 'stageId' | 'isFollowUp' | 'amounts' | 'technique' | 'maxTimerSeconds' | 'checkLabels'
>;

export interface Version1Guide extends Omit<Guide, 'steps' | 'supplies' | 'substitutions'> {
  steps: Version1Step[];
  supplies: Omit<Supply, 'agent'>[];
}

/** No bundled guide has it: a guide's version is the sum of two positive integers. */
const OUTDATED_GUIDE_VERSION = 1;

const TECHNIQUE_BY_KIND: Record<StepKind, Technique> = {
  prepare: 'inspect',
  spot_test: 'spot_test',
  apply: 'apply',
  rinse: 'rinse',
  check: 'inspect',
  wash: 'hand_wash',
  dry: 'air_dry',
};

const OTHER_SOAK_IDS = ['dish_soap_gentle_protein', 'enzyme_odour', 'enzyme_protein'];

function startsStage({ kind }: Version1Step): boolean {
  return kind === 'spot_test' || kind === 'apply';
}

function isSoak({ id, kind, timerSeconds }: Version1Step): boolean {
  const hasSoakId = id.includes('soak') || OTHER_SOAK_IDS.includes(id);
  return hasSoakId && kind !== 'spot_test' && timerSeconds !== null;
}

function getSection(steps: Version1Step[], index: number): GuideSection {
  if (steps.slice(index).every(({ kind }) => kind === 'wash' || kind === 'dry')) {
    return 'closing';
  }
  return steps.slice(0, index + 1).some(startsStage) ? 'stage' : 'opening';
}

function convertStep(step: Version1Step, index: number, steps: Version1Step[]): Step {
  const section = getSection(steps, index);
  const stageIndex = steps.slice(0, index).filter(({ kind }) => kind === 'check').length;
  return {
    ...step,
    section,
    stageId: { opening: null, stage: `stage_${stageIndex}`, closing: step.id }[section],
    isFollowUp: section === 'stage' && !startsStage(step),
    amounts: [],
    technique: isSoak(step) ? 'soak' : TECHNIQUE_BY_KIND[step.kind],
    maxTimerSeconds: isSoak(step) ? step.timerSeconds : null,
    checkLabels: null,
  };
}

/** Keeps every step and text. The version makes an open case restart on the current guide. */
export function convertGuide(guide: Version1Guide): Guide {
  return {
    ...guide,
    supplies: guide.supplies.map(supply => ({ ...supply, agent: null })),
    substitutions: [],
    steps: guide.steps.map(convertStep),
    version: OUTDATED_GUIDE_VERSION,
  };
}
