import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { joinPhrases } from '@/helpers/text.helper';
import type { CareLabelResult } from '@/stains/interfaces/care-label.interface';
import { getFabricLabels } from './labels';

export function CareLabelResultNotice({
  result,
  children,
}: PropsWithChildren<{ result: CareLabelResult }>) {
  const { t } = useTranslation();
  const fibre = result.decidingFibre && t(`careLabel.fibres.${result.decidingFibre}`);
  return (
    <Notice
      tone={result.dryCleanOnly ? 'danger' : 'accent'}
      icon={result.dryCleanOnly ? 'hand-left-outline' : 'pricetag-outline'}
      title={joinPhrases(getFabricLabels(t, result))}
      text={t(`careLabel.reasons.${result.reason}`, { fibre })}
    >
      {children}
    </Notice>
  );
}
