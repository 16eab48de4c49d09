import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Icon } from '@/components/common/Icon';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { toggleItem } from '@/helpers/array.helper';
import { joinLabels } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { Supply } from '@/stains/interfaces/guide.interface';

/** Starts collapsed: a long list would push the first step off screen while "Next" stays visible. */
export function SuppliesChecklist({ supplies }: { supplies: Supply[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const requiredSupplies = supplies.filter(supply => !supply.optional);
  const optionalSupplies = supplies.filter(supply => supply.optional);
  const checkedCount = requiredSupplies.filter(supply => checkedIds.includes(supply.id)).length;

  function renderSupply(supply: Supply) {
    return (
      <CheckboxRow
        key={supply.id}
        label={supply[language]}
        checked={checkedIds.includes(supply.id)}
        onPress={() => setCheckedIds(toggleItem(checkedIds, supply.id))}
      />
    );
  }

  return (
    <Panel className="px-4">
      <AppPressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
      >
        <Icon name="basket-outline" color="accent" size={24} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold" className="max-w-full">
            {t('guide.supplies')}
          </AppText>
          <AppText size="secondary" color="muted">
            {t('guide.countOfTotal', { done: checkedCount, total: requiredSupplies.length })}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </AppPressable>
      {!isExpanded && !isCompact && requiredSupplies.length > 0 && (
        <AppText size="secondary" color="muted" className="-mt-1 pb-3">
          {joinLabels(requiredSupplies.map(supply => supply[language]))}
        </AppText>
      )}
      {isExpanded && (
        <View className="pb-2">
          {requiredSupplies.map(renderSupply)}
          {optionalSupplies.length > 0 && (
            <View className="pt-4">
              <Overline text={t('guide.optionalSupplies')} />
              {optionalSupplies.map(renderSupply)}
            </View>
          )}
        </View>
      )}
    </Panel>
  );
}
