import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '../../theme/tokens';
import { useScrolling } from './useScrolling';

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
