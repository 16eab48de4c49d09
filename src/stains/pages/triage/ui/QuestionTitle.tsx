import { useTranslation } from 'react-i18next';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';

const TITLE_KEYS = {
  item: { spot: 'triage.itemQuestion', wholeItem: 'triage.wholeItemQuestion' },
  condition: { spot: 'triage.conditionQuestion', wholeItem: 'triage.wholeItemConditionQuestion' },
} as const;

/** A string for QuestionHeading. Subscribes to the extent, so that the heading does not re-render. */
export function QuestionTitle({ question }: { question: keyof typeof TITLE_KEYS }) {
  const { t } = useTranslation();
  const isSpot = useStainExtent() === 'spot';
  return t(TITLE_KEYS[question][isSpot ? 'spot' : 'wholeItem']);
}
