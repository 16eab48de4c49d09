import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TileGrid, type Tile } from '@/components/common/TileGrid';
import { useLanguage } from '@/i18n/useLanguage';
import { CommonStains } from '@/stains/components/CommonStains';
import { ProductPack } from '@/stains/components/ProductPack';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import { useOpenProduct } from '@/stains/hooks/navigation/useOpenProduct';
import {
  CLEANING_PRODUCT_IDS,
  UNUSED_PRODUCT_IDS,
  type ProductId,
} from '@/stains/interfaces/product.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';
import { TileSection } from './TileSection';

export const LAUNDRY_PROBLEMS = [
  { id: 'dye_run_load', icon: 'color-fill-outline' },
  { id: 'greying', icon: 'contrast-outline' },
  { id: 'yellowing', icon: 'sunny-outline' },
  { id: 'smelly_towels', icon: 'cloud-outline' },
  { id: 'pet_hair', icon: 'paw-outline' },
  { id: 'pilling', icon: 'keypad-outline' },
  { id: 'self_bleeding', icon: 'shirt-outline' },
  { id: 'kitchen_towels', icon: 'restaurant-outline' },
  { id: 'smelly_sportswear', icon: 'barbell-outline' },
  { id: 'washed_tissue', icon: 'document-outline' },
  { id: 'washed_nappy', icon: 'happy-outline' },
] as const;

const COMMON_PRODUCT_IDS: ProductId[] = [
  'dish_soap',
  'laundry_detergent',
  'oxygen_bleach',
  'vinegar',
  'peroxide',
  'baking_soda',
];
const SORTED_PRODUCT_IDS = [...new Set([...COMMON_PRODUCT_IDS, ...CLEANING_PRODUCT_IDS])];

function LibrarySectionsComponent() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const openEntry = useOpenEntry();
  const openProduct = useOpenProduct();

  const problemTiles = LAUNDRY_PROBLEMS.map(({ id, icon }) => ({
    id,
    label: t(`library.problems.${id}`),
    illustration: <IconTile icon={icon} />,
    onPress: () => openEntry(getStain(content, id)),
  }));

  function buildProductTile(id: ProductId): Tile {
    const { titles, pack } = content.products[id];
    return {
      id,
      label: titles[language],
      illustration: <ProductPack pack={pack} size={56} />,
      onPress: () => openProduct(id),
    };
  }

  return (
    <View className="gap-3 pb-3">
      <SectionHeading title={t('library.commonStains')} />
      <CommonStains onSelect={openEntry} />
      <TileSection
        title={t('library.laundryProblems')}
        expandLabel={t('library.allProblems')}
        tiles={problemTiles}
      />
      <TileSection
        title={t('library.products')}
        expandLabel={t('library.allProducts')}
        tiles={SORTED_PRODUCT_IDS.map(buildProductTile)}
      />
      <Panel className="gap-3 p-4">
        <Overline color="danger" text={t('library.unusedProducts')} />
        <TileGrid tiles={UNUSED_PRODUCT_IDS.map(buildProductTile)} />
      </Panel>
      <SectionHeading title={t('library.allStains')} />
    </View>
  );
}

export const LibrarySections = memo(LibrarySectionsComponent);
