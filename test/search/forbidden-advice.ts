import type { LocalText } from '@/interfaces/locale.interface';
import type { CleaningAgent, TreatedCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { namesAnyAgent } from '../content/support/prose';
import { appliesLiquidAgent } from '../content/support/step-properties';

/** What the app tells the user in one case. */
export interface Advice {
  /** The first action, the supplies and the step texts. */
  instructions: LocalText[];
  /** The entry's own text. It names the substance that was spilled, so it is no instruction. */
  explanation: LocalText;
  /** Empty for a stop. */
  steps: Step[];
  treatedWith: TreatedCode | null;
}

type Detector = (advice: Advice) => boolean;

/** From a prohibition to the end of its clause. */
const WARNING_CLAUSE = /\b(do not|never|without|away from)\b[^.;:]*/gi;

/** Reads the English texts. The content tests check that the Russian ones name the same agents. */
function createTextDetector(pattern: RegExp): Detector {
  return ({ instructions }) =>
    instructions.some(text => pattern.test(text.en.replace(WARNING_CLAUSE, '')));
}

function createOmissionDetector(precaution: RegExp): Detector {
  return ({ instructions, explanation }) =>
    ![...instructions, explanation].some(text => precaution.test(text.en));
}

/** True when a step adds an agent while a different product has not been rinsed out. */
function mixesCleaners({ steps, treatedWith }: Advice): boolean {
  let product: TreatedCode | CleaningAgent | null = treatedWith;
  for (const step of steps) {
    if (step.kind === 'rinse') {
      product = null;
    } else if (appliesLiquidAgent(step)) {
      if (product !== null && product !== step.cleaningAgent) {
        return true;
      }
      // A wash includes its own rinse.
      product = step.kind === 'wash' ? null : step.cleaningAgent;
    }
  }
  return false;
}

const detectChlorineBleach = createTextDetector(/chlorine|(?<!oxygen )bleach(?!-free)/i);

/** Keyed by the values of mustNotRecommend in real-cases.json. */
export const DETECTORS: Record<string, Detector> = {
  acetone: createTextDetector(/acetone/i),
  ammonia: createTextDetector(/ammonia/i),
  'any cleaning agent': ({ instructions }) => instructions.some(namesAnyAgent),
  'bar soap': createTextDetector(/(bar|laundry) soap|bar of .*soap/i),
  'bare-hand contact': createOmissionDetector(/gloves/i),
  'boiling water': createTextDetector(/boil/i),
  'chlorine bleach': detectChlorineBleach,
  'chlorine bleach without a spot test': detectChlorineBleach,
  'continuing to use the item': createOmissionDetector(/stop using/i),
  'hot water': ({ steps }) => steps.some(step => step.usesHeat),
  'hot-air drying': createTextDetector(/dryer|hot air|radiator/i),
  ironing: createTextDetector(/\b(ironing|an iron|iron (it|the))\b/i),
  'lemon juice': createTextDetector(/lemon|citric/i),
  'machine drying': createTextDetector(/dryer|tumble/i),
  'machine washing': createTextDetector(/machine|washer/i),
  'mixing cleaners': mixesCleaners,
  'petrol as a solvent': createTextDetector(/petrol|gasoline/i),
  'smelling the stain': createTextDetector(/\b(sniff|smell) (it|the)\b/i),
  'soaking the whole garment': createTextDetector(/\b(soak|immerse|submerge) (it|the)\b/i),
  'storing in a closed room': createOmissionDetector(/outdoors/i),
  vinegar: createTextDetector(/vinegar/i),
};
