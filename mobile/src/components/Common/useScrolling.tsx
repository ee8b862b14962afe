import { useMutation } from '@tanstack/react-query';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';

/** What every scrolling screen shares: gutters, taps that work with the keyboard open, and pull to refresh. */
export function useScrolling(onRefresh?: () => Promise<unknown>): ScrollViewProps {
  const { action } = useColours();
  const refresh = useMutation({ mutationFn: async () => onRefresh?.() });
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} tintColor={action} colors={[action]} />
    ),
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
});
