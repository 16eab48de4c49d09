import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { ItemCode } from '@/stains/interfaces/codes.interface';

/** Any other item has its label where a garment does. */
const ITEMS_WITH_LOCATION = [
  'upholstery',
  'carpet',
  'mattress',
  'shoes',
  'cap',
  'soft_toy',
] as const;

function LabelLocationNoticeComponent({ item }: { item: ItemCode }) {
  const { t } = useTranslation();
  const location = ITEMS_WITH_LOCATION.find(code => code === item) ?? 'garment';
  return <Notice tone="info" icon="search-outline" text={t(`careLabel.locations.${location}`)} />;
}

export const LabelLocationNotice = memo(LabelLocationNoticeComponent);
