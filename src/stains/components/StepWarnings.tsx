import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { WarningCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';

interface StepWarningsProps {
  step: Step;
  /** The warnings of the case that apply at step. */
  caseWarnings?: WarningCode[];
}

/** Shows every warning of a step in one box. */
export function StepWarnings({ step, caseWarnings = [] }: StepWarningsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const texts = [
    ...caseWarnings.map(code => t(`warnings.${code}`)),
    ...step.warnings.map(warning => warning[language]),
  ];
  if (texts.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" icon="warning-outline" text={insertNoBreakSpaces(texts.join('\n'))} />
  );
}
