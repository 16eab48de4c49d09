import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { InfoRow } from '@/components/common/InfoRow';
import { Panel } from '@/components/common/Panel';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import { useSetProductMissing } from '@/stains/hooks/preferences/useSetProductMissing';
import type { CleaningProductId } from '@/stains/interfaces/product.interface';
import { listProductIds } from '@/stains/rules/product-agents.rule';

/** Above this, the longest word of a product name needs the width of the button. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

function MissingProductRow({
  productId,
  onRestore,
}: {
  productId: CleaningProductId;
  onRestore: () => void;
}) {
  const { t } = useTranslation();
  const isSingleRow = useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  const product = t(`agents.${productId}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border py-1">
      <AppText weight="medium" className={`py-2 ${isSingleRow ? 'flex-1' : 'max-w-full'}`}>
        {product}
      </AppText>
      <AppPressable
        role="button"
        aria-label={`${t('settings.restoreProduct')}: ${product}`}
        onPress={onRestore}
        className="ml-auto min-h-12 min-w-12 justify-center active:opacity-60"
      >
        <AppText size="secondary" weight="semibold" color="accent" className="text-right">
          {t('settings.restoreProduct')}
        </AppText>
      </AppPressable>
    </View>
  );
}

export function MissingProductsPanel() {
  const { t } = useTranslation();
  const missingAgents = usePreferences().data?.missingAgents;
  const mutation = useSetProductMissing();

  // DeviceStatusPanel reports a database that cannot be read.
  if (missingAgents === undefined) {
    return null;
  }
  const hasMissingAgents = missingAgents.length > 0;
  return (
    <Panel className={`gap-3 p-4 ${hasMissingAgents && !mutation.isError ? 'pb-1' : ''}`}>
      <InfoRow
        leading={<IconTile icon="basket-outline" />}
        title={t('settings.missingProducts')}
        subtitle={t(
          hasMissingAgents ? 'settings.missingProductsText' : 'settings.noMissingProducts'
        )}
      />
      {hasMissingAgents && (
        <View>
          {listProductIds(missingAgents).map(productId => (
            <MissingProductRow
              key={productId}
              productId={productId}
              onRestore={() =>
                mutation.mutate({ agent: productId, isMissing: false, caseId: null })
              }
            />
          ))}
        </View>
      )}
      {mutation.isError && <SaveErrorNotice />}
    </Panel>
  );
}
