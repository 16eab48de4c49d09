import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { BottomInset } from '@/components/layout/BottomInset';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';

const TABS = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  Library: { icon: 'book', labelKey: 'tabs.library' },
  History: { icon: 'time', labelKey: 'tabs.history' },
  Favourites: { icon: 'star', labelKey: 'tabs.favourites' },
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const openTriage = useOpenTriage();

  function selectTab(routeName: keyof typeof TABS) {
    const focusedRoute = state.routes[state.index];
    if (focusedRoute.name === routeName) {
      navigation.emit({ type: 'tabPress', target: focusedRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  function renderTab(routeName: keyof typeof TABS) {
    const { icon, labelKey } = TABS[routeName];
    const isSelected = state.routes[state.index].name === routeName;
    const color = isSelected ? 'foreground' : 'muted';
    return (
      <AppPressable
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isSelected}
        onPress={() => selectTab(routeName)}
        className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} maxScale={1.3} />
        <AppText
          size="tab"
          weight={isSelected ? 'semibold' : 'regular'}
          color={color}
          className="tracking-[-0.2px]"
        >
          {t(labelKey)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View className="border-t border-border bg-surface">
      <View role="tablist" className="flex-row px-1">
        {renderTab('Home')}
        {renderTab('Library')}
        <View className={isCompact ? 'w-10' : 'w-16'} />
        {renderTab('History')}
        {renderTab('Favourites')}
      </View>
      <BottomInset />
      <AppPressable
        role="button"
        aria-label={t('common.newStain')}
        onPress={() => openTriage()}
        className="absolute -top-6 h-16 w-16 items-center justify-center self-center rounded-full border-4 border-surface bg-primary shadow-lg active:opacity-80"
      >
        <Icon name="add" color="on-primary" size={32} maxScale={1.3} />
      </AppPressable>
    </View>
  );
}
