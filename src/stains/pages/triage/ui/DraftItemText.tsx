import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { getDraftItem } from '@/stains/rules/triage-draft.rule';
import { useDraftValue } from '@/stains/store/triage-draft.store';

interface DraftItemTextProps {
  getText: (t: TFunction, item: ItemCode) => string;
}

/** A string for a parent Text. Subscribes to the item, so that the parent does not re-render. */
export function DraftItemText({ getText }: DraftItemTextProps) {
  const { t } = useTranslation();
  return useDraftValue(draft => getText(t, getDraftItem(draft)));
}
