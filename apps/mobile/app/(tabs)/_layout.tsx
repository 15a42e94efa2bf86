import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/theme';

const BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'Feed', icon: 'albums' },
  { name: 'search', title: 'Search', icon: 'search' },
  { name: 'map', title: 'Map', icon: 'map' },
  { name: 'you', title: 'You', icon: 'person' },
] as const;

export default function TabsLayout() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasEntered = useAppSelector(({ session }) => session.user !== null || session.isGuest);
  const needsOnboarding = useAppSelector(({ session }) => session.needsOnboarding);
  if (!hasEntered) return <Redirect href="/welcome" />;
  if (needsOnboarding) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
