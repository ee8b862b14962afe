import type { ReactNode, Ref } from 'react';
import { FlatList, InteractionManager, Platform, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '../../theme/tokens';
import { useScrolling } from './useScrolling';

// In a browser a list adds rows in idle time, which Chromium can withhold for good. With a deadline it uses a timer.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

export type ScreenListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh'> & {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
};

/** A virtualised list that fills a `ScreenFrame`. */
export function ScreenList<Item>({ onRefresh, ...list }: ScreenListProps<Item>): ReactNode {
  const scrolling = useScrolling(onRefresh);
  return <FlatList {...scrolling} contentContainerStyle={[scrolling.contentContainerStyle, styles.rows]} {...list} />;
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
