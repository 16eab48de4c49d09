import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { hasItemCaution } from '@/stains/rules/stop-advice.rule';

/** Accompanies advice to stop or to ask a professional. Renders nothing for most items. */
export function ItemCautionNotice({ item }: { item: ItemCode }) {
  const { t } = useTranslation();
  if (!hasItemCaution(item)) {
    return null;
  }
  return <Notice tone="warning" icon="alert-circle-outline" text={t(`itemCautions.${item}`)} />;
}
