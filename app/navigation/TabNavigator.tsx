import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '@/app/home/HomeScreen';
import { LogScreen } from '@/app/log/LogScreen';
import { RegistryScreen } from '@/app/registry/RegistryScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StatsScreen } from '@/app/stats/StatsScreen';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { playSelectionHaptic } from '@/hooks/common/haptics';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Log: 'menu-book',
  Stats: 'bar-chart',
  Registry: 'groups',
  Settings: 'settings',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingTop: SPACING.xs,
    borderTopColor: palette.border,
    backgroundColor: palette.cardBackground,
  };

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle,
        tabBarButton: ({ 'aria-selected': isSelected, role, style, onPress, children }) => (
          <Touchable
            role={role}
            label={t(`tabs.${route.name}`)}
            aria-selected={isSelected}
            onPress={onPress}
            style={style}
          >
            {children}
          </Touchable>
        ),
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size="md" color={focused ? 'accent' : 'secondary'} />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText allowFontScaling={false} variant="badge" color={focused ? 'accent' : 'secondary'}>
            {t(`tabs.${route.name}`)}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Registry" component={RegistryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
