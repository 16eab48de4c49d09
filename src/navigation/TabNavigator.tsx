import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { FavouritesPage } from '@/stains/pages/favourites/FavouritesPage';
import { HistoryPage } from '@/stains/pages/history/HistoryPage';
import { HomePage } from '@/stains/pages/home/HomePage';
import { LibraryPage } from '@/stains/pages/library/LibraryPage';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomePage} />
      <Tabs.Screen name="Library" component={LibraryPage} />
      <Tabs.Screen name="History" component={HistoryPage} />
      <Tabs.Screen name="Favourites" component={FavouritesPage} />
    </Tabs.Navigator>
  );
}
