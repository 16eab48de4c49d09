import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { joinLabels } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useOpenProduct } from '@/stains/hooks/navigation/useOpenProduct';
import type { Product } from '@/stains/interfaces/product.interface';
import { isCleaningProduct } from '@/stains/rules/product.rule';
import { ProductPack } from './ProductPack';

function ProductRowComponent({ product, caseId }: { product: Product; caseId?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openProduct = useOpenProduct(caseId);
  return (
    <ListRow
      leading={<ProductPack pack={product.pack} />}
      title={product.titles[language]}
      subtitle={
        isCleaningProduct(product.id)
          ? joinLabels([t('product.kind'), ...product.aliases[language].slice(0, 1)])
          : t('product.whyUnused')
      }
      onPress={() => openProduct(product.id)}
    />
  );
}

export const ProductRow = memo(ProductRowComponent);
