import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces, joinLabels, lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { ProductPack } from '@/stains/components/ProductPack';
import { useOpenProduct } from '@/stains/hooks/navigation/useOpenProduct';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Guide, Supply } from '@/stains/interfaces/guide.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getProductId } from '@/stains/rules/product-agents.rule';
import { formatSupplyLabel } from '@/stains/rules/supply-label.rule';

interface ProductLinkProps {
  agent: CleaningAgent;
  label: string;
  hint?: string;
}

function ProductLink({ agent, label, hint }: ProductLinkProps) {
  const productId = getProductId(agent);
  const { pack } = useContent().products[productId];
  const openProduct = useOpenProduct();
  const isCompact = useCompactLayout();
  return (
    <AppPressable
      role="button"
      onPress={() => openProduct(productId)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      {!isCompact && <ProductPack pack={pack} size={40} />}
      <View className="flex-1">
        <AppText weight="medium">{label}</AppText>
        {hint !== undefined && (
          <AppText size="secondary" color="muted">
            {insertNoBreakSpaces(hint)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </AppPressable>
  );
}

/** Shows a link for each product, then the tools in one row. */
function SupplyGroup({ supplies }: { supplies: Supply[] }) {
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const toolNames = supplies
    .filter(({ agent }) => agent === null)
    .map(tool => formatSupplyLabel(tool, language));
  return (
    <>
      {supplies.map(
        supply =>
          supply.agent !== null && (
            <ProductLink
              key={supply.id}
              agent={supply.agent}
              label={supply[language]}
              hint={supply.qualifier?.[language]}
            />
          )
      )}
      {toolNames.length > 0 && (
        <View className="flex-row items-center gap-3 py-1">
          {!isCompact && <IconTile icon="basket-outline" color="muted" />}
          <AppText size="secondary" className="flex-1">
            {joinLabels(toolNames)}
          </AppText>
        </View>
      )}
    </>
  );
}

export function SupplyList({ guide: { supplies, substitutions } }: { guide: Guide }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { products } = useContent();
  const optionalSupplies = supplies.filter(supply => supply.optional);
  const getTitle = (agent: CleaningAgent) => products[getProductId(agent)].titles[language];

  function formatSubstitute(substitute: CleaningAgent | null): string {
    return substitute === null
      ? t('entry.noSubstitute')
      : t('entry.substitute', { product: lowercaseFirst(getTitle(substitute)) });
  }

  return (
    <Panel className="gap-2 px-4 py-3">
      <SupplyGroup supplies={supplies.filter(supply => !supply.optional)} />
      {optionalSupplies.length > 0 && (
        <View className="gap-2 border-t border-border pt-3">
          <Overline text={t('entry.optionalSupplies')} />
          <SupplyGroup supplies={optionalSupplies} />
        </View>
      )}
      {substitutions.length > 0 && (
        <View className="gap-2 border-t border-border pt-3">
          <Overline color="warning" text={t('entry.missingSupplies')} />
          {substitutions.map(({ excludedAgent, substitute }) => (
            <ProductLink
              key={excludedAgent}
              agent={excludedAgent}
              label={getTitle(excludedAgent)}
              hint={formatSubstitute(substitute)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}
