import { useNavigation } from '@react-navigation/native';
import type { HomeSummary } from '@shikena/domain/home';
import { lagosClock } from '@shikena/domain/lagosTime';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { palette, radius, space } from '../../theme/tokens';
import { AppText } from '../Common/AppText';
import { IconButton } from '../Common/IconButton';
import { Initial } from '../Common/Initial';
import { Column, Row } from '../Common/Layout';
import { Tappable } from '../Common/Tappable';

function greetingAt(now: number): string {
  const hour = lagosClock(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ home }: { home: HomeSummary | undefined }): ReactNode {
  const navigation = useNavigation();
  const greeting = greetingAt(useNow(60_000));
  const unreadCount = home?.unreadCount ?? 0;
  return (
    <Row gap="sm">
      <Column fill style={styles.greeting}>
        <AppText variant="caption" ink="muted" tight>
          {greeting}
        </AppText>
        <AppText role="heading" aria-level={1} variant="large" numberOfLines={1} tight>
          {home?.profile.fullName.split(' ')[0] ?? 'Welcome'}
        </AppText>
      </Column>
      <IconButton
        raised
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Notices')}
      >
        {unreadCount > 0 && (
          <View style={styles.count}>
            <AppText variant="label" allowFontScaling={false} centred style={styles.countText}>
              {unreadCount > 99 ? '99+' : unreadCount}
            </AppText>
          </View>
        )}
      </IconButton>
      {home && (
        <Tappable aria-label="Your account" onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}>
          <Initial name={home.profile.fullName} />
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 0 },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    backgroundColor: palette.orange[400],
    borderRadius: radius.pill,
  },
  countText: { color: palette.orange[950], fontSize: 11 },
});
