import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { isLimitedByUnknownFibres } from '@/stains/rules/guide-kind.rule';

export function CareLabelHint({ guide, material }: { guide: Guide; material: MaterialCode }) {
  const { t } = useTranslation();
  if (!isLimitedByUnknownFibres(guide, material)) {
    return null;
  }
  return <Notice tone="info" icon="pricetag-outline" text={t('guide.labelHint')} />;
}
