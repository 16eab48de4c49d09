import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { joinPhrases } from '@/helpers/text.helper';
import type { CareLabelResult } from '@/stains/interfaces/care-label.interface';
import { getFabricLabels } from './labels';

export function CareLabelResultNotice({ result }: { result: CareLabelResult }) {
  const { t } = useTranslation();
  const fibre = result.decidingFibre && t(`careLabel.fibres.${result.decidingFibre}`);
  const text = t(`careLabel.reasons.${result.reason}`, { fibre });
  if (result.dryCleanOnly) {
    return (
      <Notice
        tone="danger"
        icon="hand-left-outline"
        title={t('condition.dryCleanOnly')}
        text={text}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon="pricetag-outline"
      title={joinPhrases(getFabricLabels(t, result))}
      text={text}
    />
  );
}
