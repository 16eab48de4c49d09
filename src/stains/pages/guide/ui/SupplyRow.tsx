import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { CheckboxIcon } from '@/components/common/CheckboxIcon';
import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces, NO_BREAK_SPACE } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSetSupplyChecked } from '@/stains/hooks/cases/useSetSupplyChecked';
import { useOpenProduct } from '@/stains/hooks/navigation/useOpenProduct';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { ChecklistItem } from '@/stains/rules/guide-supplies.rule';
import { getProductId } from '@/stains/rules/product-agents.rule';

function SupplyLabel({ item }: { item: ChecklistItem }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const replacedProductId = item.replacedAgents.map(getProductId).at(0);
  return (
    <View className="shrink">
      <AppText weight="medium">
        {item[language]}
        {item.agent !== null && (
          <>
            {NO_BREAK_SPACE}
            <Icon name="information-circle-outline" color="accent" size={16} />
          </>
        )}
      </AppText>
      {item.qualifier !== undefined && (
        <AppText size="label" color="muted">
          {insertNoBreakSpaces(item.qualifier[language])}
        </AppText>
      )}
      {replacedProductId !== undefined && (
        <AppText size="label" weight="medium" color="info">
          {t('supplies.insteadOf', { product: t(`supplies.replacedAgents.${replacedProductId}`) })}
        </AppText>
      )}
    </View>
  );
}

interface SupplyRowProps {
  caseId: string;
  item: ChecklistItem;
  isChecked: boolean;
  canRefit: boolean;
  onMissing: (agent: CleaningAgent) => void;
  /** Set when item replaces the products that were just marked as missing. */
  onUndo?: () => void;
}

export function SupplyRow({
  caseId,
  item,
  isChecked,
  canRefit,
  onMissing,
  onUndo,
}: SupplyRowProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const openProduct = useOpenProduct(caseId);
  const { mutate, isError } = useSetSupplyChecked();
  const { agent } = item;
  const toggleChecked = () => mutate({ caseId, supplyId: item.id, isChecked: !isChecked });

  return (
    <>
      {agent === null ? (
        <AppPressable
          role="checkbox"
          aria-checked={isChecked}
          onPress={toggleChecked}
          className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70"
        >
          <CheckboxIcon checked={isChecked} />
          <SupplyLabel item={item} />
        </AppPressable>
      ) : (
        <View className="flex-row">
          <AppPressable
            role="checkbox"
            aria-label={t(`agents.${getProductId(agent)}`)}
            aria-checked={isChecked}
            onPress={toggleChecked}
            className={`-ml-3 w-12 items-center justify-center active:opacity-70 ${
              isCompact ? 'h-12' : ''
            }`}
          >
            <CheckboxIcon checked={isChecked} />
          </AppPressable>
          <View className={isCompact ? 'flex-1' : 'flex-1 flex-row justify-between gap-3'}>
            <AppPressable
              role="button"
              accessibilityHint={t('supplies.aboutProduct')}
              onPress={() => openProduct(getProductId(agent))}
              className={`min-h-12 shrink justify-center active:opacity-60 ${
                isCompact ? 'pt-1.5' : 'py-1.5'
              }`}
            >
              <SupplyLabel item={item} />
            </AppPressable>
            <View className={isCompact ? 'flex-row flex-wrap gap-x-6 pb-1.5' : 'justify-center'}>
              {canRefit && !isChecked && (
                <TextButton label={t('supplies.markMissing')} onPress={() => onMissing(agent)} />
              )}
              {onUndo !== undefined && <TextButton label={t('guide.undo')} onPress={onUndo} />}
            </View>
          </View>
        </View>
      )}
      {isError && <SaveErrorNotice />}
    </>
  );
}
