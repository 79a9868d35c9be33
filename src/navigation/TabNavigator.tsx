import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { AnalyseScreen } from '@/screens/AnalyseScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { typography } from '@/utils/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Analyse: 'videocam',
  History: 'albums',
  Progress: 'stats-chart',
  Profile: 'person',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.actionText,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'actionText' : 'onSurfaceVariant'}
          />
        ),
      })}
    >
      <Tab.Screen name="Analyse" component={AnalyseScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
