import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { TextPanel } from '@/components/common/TextPanel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { CautionsPanel } from '@/stains/components/CautionsPanel';
import { ProductPack } from '@/stains/components/ProductPack';
import { ProductRow } from '@/stains/components/ProductRow';
import { SafetyPanel } from '@/stains/components/SafetyPanel';
import { useContent } from '@/stains/providers/ContentProvider';
import { isCleaningProduct } from '@/stains/rules/product.rule';
import { AvailabilitySwitch } from './ui/AvailabilitySwitch';
import { LimitsPanel } from './ui/LimitsPanel';
import { PackagingPanel } from './ui/PackagingPanel';
import { TreatedStainsPanel } from './ui/TreatedStainsPanel';

export function ProductPage({ route }: RootPageProps<'Product'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const { products } = useContent();
  const { productId, caseId } = route.params;
  const product = products[productId];
  const isUsedInGuides = isCleaningProduct(productId);

  return (
    <Screen>
      <ScreenHeader aboveHero leading={<BackButton />} title={product.titles[language]} />
      <ScreenScroll
        hero={
          <View className="flex-row items-center gap-4">
            <AppText color="on-header-muted" className="flex-1">
              {product.summary[language]}
            </AppText>
            {!isCompact && <ProductPack pack={product.pack} size={80} />}
          </View>
        }
      >
        {isUsedInGuides ? (
          <>
            <AvailabilitySwitch agent={productId} caseId={caseId ?? null} />
            <PackagingPanel title={t('product.howToFind')} packaging={product.packaging} />
            <TreatedStainsPanel agent={productId} />
            <LimitsPanel agent={productId} />
            <CautionsPanel
              title={t('product.cautions')}
              color="warning"
              cautions={product.cautions}
            />
          </>
        ) : (
          <>
            <CautionsPanel
              title={t('product.whyUnused')}
              color="danger"
              cautions={product.cautions}
            />
            <PackagingPanel title={t('product.howToRecognize')} packaging={product.packaging} />
          </>
        )}
        <TextPanel
          title={t(isUsedInGuides ? 'product.substitutes' : 'product.alternatives')}
          text={product.substituteAdvice[language]}
        />
        {product.substituteIds.map(id => (
          <ProductRow key={id} product={products[id]} caseId={caseId} />
        ))}
        <SafetyPanel />
      </ScreenScroll>
    </Screen>
  );
}
