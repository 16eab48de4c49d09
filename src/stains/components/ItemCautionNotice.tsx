import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';
import { findItemCaution } from '@/stains/rules/stop-advice.rule';

/** Accompanies advice to stop or to ask a professional. Renders nothing for most items. */
export function ItemCautionNotice({ fabric }: { fabric: FabricAnswers }) {
  const { t } = useTranslation();
  const caution = findItemCaution(fabric);
  if (caution === null) {
    return null;
  }
  return <Notice tone="warning" icon="alert-circle-outline" text={t(`itemCautions.${caution}`)} />;
}
