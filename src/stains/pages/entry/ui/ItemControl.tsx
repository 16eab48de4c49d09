import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ItemList } from '@/stains/components/ItemList';
import { Sheet } from '@/stains/components/Sheet';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { ITEM_CODES, type ItemCode } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { getStainExtent } from '@/stains/rules/triage-form.rule';

interface ItemControlProps {
  stainId: string;
  item: ItemCode;
  onChange: (item: ItemCode) => void;
}

export function ItemControl({ stainId, item, onChange }: ItemControlProps) {
  const { t } = useTranslation();
  const extent = getStainExtent(useContent(), stainId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const question = t(extent === 'spot' ? 'triage.itemQuestion' : 'triage.wholeItemQuestion');

  function selectItem(selectedItem: ItemCode) {
    setIsSheetOpen(false);
    onChange(selectedItem);
  }

  return (
    <>
      <SectionHeading title={question} />
      <ListRow
        leading={
          item === 'washable' ? (
            <IconTile icon="shirt-outline" />
          ) : (
            <FabricSwatch size={40} item={item} />
          )
        }
        title={t(`items.${item}`)}
        badge={
          <AppText size="secondary" weight="semibold" color="accent">
            {t('entry.change')}
          </AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title={question} onClose={() => setIsSheetOpen(false)}>
        <ItemList
          items={extent === 'load' ? ITEM_CODES.filter(isLaundered) : ITEM_CODES}
          value={item}
          onChange={selectItem}
        />
      </Sheet>
    </>
  );
}
