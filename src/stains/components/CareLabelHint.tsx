import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { Composition } from '@/stains/rules/fabric.rule';
import { isLimitedByUnknownFibres } from '@/stains/rules/guide-kind.rule';

export function CareLabelHint({ guide, fabric }: { guide: Guide; fabric: Composition }) {
  const { t } = useTranslation();
  if (!isLimitedByUnknownFibres(guide, fabric)) {
    return null;
  }
  return <Notice tone="info" icon="pricetag-outline" text={t('careLabel.hint')} />;
}
