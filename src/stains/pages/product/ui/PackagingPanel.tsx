import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useLanguage } from '@/i18n/useLanguage';
import type { Product } from '@/stains/interfaces/product.interface';
import { useRegionSettings } from '@/stains/providers/RegionProvider';
import { sortMarkets } from '@/stains/rules/product.rule';

/** With its capture group, split returns the quoted parts at odd indexes. */
const QUOTED_TEXT = /([“«][^”»]+[”»])/;

interface PackagingPanelProps {
  title: string;
  packaging: Product['packaging'];
}

export function PackagingPanel({ title, packaging }: PackagingPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const markets = sortMarkets(useRegionSettings().countryCode, language);
  const [selectedMarket, setSelectedMarket] = useState(markets[0]);
  const textParts = packaging[selectedMarket][language].split(QUOTED_TEXT);

  return (
    <Panel className="gap-3 p-4">
      <Overline text={title} />
      <View role="radiogroup" aria-label={t('product.market')} className="flex-row flex-wrap gap-2">
        {markets.map(market => (
          <Chip
            key={market}
            role="radio"
            label={t(`product.markets.${market}`)}
            selected={market === selectedMarket}
            onPress={() => setSelectedMarket(market)}
          />
        ))}
      </View>
      <AppText>
        {textParts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} weight="bold">
              {part}
            </AppText>
          )
        )}
      </AppText>
    </Panel>
  );
}
