import { ItemPicker } from '@/stains/components/ItemPicker';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { getDraftItem } from '@/stains/rules/triage-draft.rule';
import { updateDraft, useDraftValue, useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { QuestionHeading } from './QuestionHeading';
import { QuestionTitle } from './QuestionTitle';

/** A constant element, so that the heading does not re-render with the picker. */
const TITLE = <QuestionTitle question="item" />;

function selectItem(item: ItemCode) {
  updateDraft({ item });
}

/** Renders nothing while step 2 is collapsed: the row of FabricSection also names the item. */
export function ItemSection() {
  const extent = useStainExtent();
  const item = useDraftValue(getDraftItem);
  const isCollapsed = useTriageDraftStore(state => state.isCollapsed.material);
  if (isCollapsed) {
    return null;
  }
  return (
    <>
      <QuestionHeading stepNumber={2} title={TITLE} />
      <ItemPicker value={item} isLaundryOnly={extent === 'load'} onChange={selectItem} />
    </>
  );
}
