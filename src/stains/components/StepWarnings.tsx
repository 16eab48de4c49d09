import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useLanguage } from '@/i18n/useLanguage';
import type { Step } from '@/stains/interfaces/guide.interface';

export function StepWarnings({ step }: { step: Step }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      {step.warnings.map(warning => (
        <Notice key={warning.en} tone="warning" icon="warning-outline" text={warning[language]} />
      ))}
      {step.requiresSpotTest && (
        <Notice tone="info" icon="eye-outline" text={t('guide.passCriterion')} />
      )}
    </>
  );
}
