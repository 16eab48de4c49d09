import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/i18n/useLanguage';
import { useUnitSystem } from '@/stains/hooks/preferences/useUnitSystem';
import type { Amount } from '@/stains/interfaces/guide.interface';

/** The doses, volumes and temperatures of a step, in the user's unit system. */
export function StepAmounts({ amounts }: { amounts: Amount[] }) {
  const language = useLanguage();
  const unitSystem = useUnitSystem();
  if (amounts.length === 0) {
    return null;
  }
  return (
    // The background shows through the gaps as dividers, however the cells wrap.
    <View className="flex-row flex-wrap gap-px overflow-hidden rounded-card border border-border bg-border">
      {amounts.map(amount => (
        <View
          key={amount.label.en}
          accessible
          className="min-w-[20%] max-w-full grow items-center bg-surface px-1.5 py-1.5"
        >
          <AppText size="instruction" weight="bold">
            {amount[unitSystem][language]}
          </AppText>
          <AppText size="label" color="muted" className="text-center">
            {amount.label[language]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
