import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { IconButton } from '@/components/common/IconButton';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { lowercaseFirst } from '@/helpers/text.helper';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import { useSetProductMissing } from '@/stains/hooks/preferences/useSetProductMissing';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { listProductIds } from '@/stains/rules/product-agents.rule';

export function ProductsToBuy({ agents }: { agents: CleaningAgent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingAgents = usePreferences().data?.missingAgents ?? agents;
  const { mutate, isError } = useSetProductMissing();
  return (
    <Panel className="gap-1 px-4 pb-2 pt-4">
      <Overline text={t('result.buyTitle')} />
      <AppText size="secondary" color="muted">
        {t('result.buyText')}
      </AppText>
      {listProductIds(agents).map(productId => (
        <View key={productId} className="-mr-3 flex-row items-center">
          <View className="flex-1">
            <CheckboxRow
              label={t(`agents.${productId}`)}
              checked={!missingAgents.includes(productId)}
              onPress={() =>
                mutate({
                  agent: productId,
                  isMissing: !missingAgents.includes(productId),
                  caseId: null,
                })
              }
            />
          </View>
          <IconButton
            variant="plain"
            icon="information-circle-outline"
            label={t('result.aboutProduct', { product: lowercaseFirst(t(`agents.${productId}`)) })}
            onPress={() => navigation.navigate('Product', { productId })}
          />
        </View>
      ))}
      {isError && <SaveErrorNotice />}
    </Panel>
  );
}
