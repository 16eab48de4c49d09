import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { TileGrid } from '@/components/common/TileGrid';
import { useLanguage } from '@/i18n/useLanguage';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listTreatedStains } from '@/stains/rules/product-stains.rule';

export function TreatedStainsPanel({ agent }: { agent: CleaningAgent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openEntry = useOpenEntry();
  const tiles = listTreatedStains(useContent(), agent).map(stain => ({
    id: stain.id,
    label: stain.titles[language],
    illustration: <FabricSwatch size={56} blot={stain.blot} />,
    onPress: () => openEntry(stain),
  }));
  return (
    <Panel className="gap-3 p-4">
      <Overline text={t('product.goodFor')} />
      <TileGrid tiles={tiles} />
      <AppText size="secondary" color="muted">
        {t('product.goodForHint')}
      </AppText>
    </Panel>
  );
}
