import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { NO_BREAK_SPACE } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSetSupplyChecked } from '@/stains/hooks/cases/useSetSupplyChecked';
import { useOpenProduct } from '@/stains/hooks/navigation/useOpenProduct';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { ChecklistItem } from '@/stains/rules/guide-supplies.rule';

interface ProductLinkProps {
  caseId: string;
  item: ChecklistItem;
  agent: CleaningAgent;
}

function ProductLink({ caseId, item, agent }: ProductLinkProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openProduct = useOpenProduct(caseId);
  const replacedAgent = item.replacedAgents.at(0);
  return (
    <AppPressable
      role="button"
      accessibilityHint={t('supplies.aboutProduct')}
      onPress={() => openProduct(agent)}
      className="min-h-12 shrink justify-center py-1.5 active:opacity-60"
    >
      <AppText>
        {item[language]}
        {NO_BREAK_SPACE}
        <Icon name="information-circle-outline" color="accent" size={16} />
      </AppText>
      {replacedAgent !== undefined && (
        <AppText size="secondary" color="muted">
          {t('supplies.insteadOf', { product: t(`supplies.replacedAgents.${replacedAgent}`) })}
        </AppText>
      )}
    </AppPressable>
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
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const { mutate, isError } = useSetSupplyChecked();
  const { agent } = item;
  const toggleChecked = () => mutate({ caseId, supplyId: item.id, isChecked: !isChecked });

  return (
    <>
      {agent === null ? (
        <CheckboxRow label={item[language]} checked={isChecked} onPress={toggleChecked} />
      ) : (
        <View className="flex-row">
          <AppPressable
            role="checkbox"
            aria-label={t(`agents.${agent}`)}
            aria-checked={isChecked}
            onPress={toggleChecked}
            className={`-ml-3 w-12 items-center justify-center active:opacity-70 ${
              isCompact ? 'h-12' : ''
            }`}
          >
            <Icon
              name={isChecked ? 'checkbox' : 'square-outline'}
              color={isChecked ? 'accent' : 'muted'}
              size={24}
            />
          </AppPressable>
          <View className={isCompact ? 'flex-1' : 'flex-1 flex-row justify-between gap-3'}>
            <ProductLink caseId={caseId} item={item} agent={agent} />
            <View className={isCompact ? 'flex-row flex-wrap gap-x-6' : 'justify-center'}>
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
