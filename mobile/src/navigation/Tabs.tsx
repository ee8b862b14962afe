import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MyProfileScreen } from '../screens/MyProfileScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { fonts, space } from '../theme/tokens';
import { useColours } from '../theme/useColours';

export type TabRoutes = { Home: undefined; History: undefined; Support: undefined; Profile: undefined };

const BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

function withIcon(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, focused }) => <Icon color={color} size={22} strokeWidth={focused ? 2.5 : 2} /> };
}

export function Tabs(): ReactNode {
  const { ink } = useColours();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: ink.brand,
        tabBarInactiveTintColor: ink.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: space.xs },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={withIcon(House)} />
      <Tab.Screen name="History" component={HistoryScreen} options={withIcon(ReceiptText)} />
      <Tab.Screen name="Support" component={SupportScreen} options={withIcon(MessageCircle)} />
      <Tab.Screen name="Profile" component={MyProfileScreen} options={withIcon(UserRound)} />
    </Tab.Navigator>
  );
}
