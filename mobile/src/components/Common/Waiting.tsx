import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { Column } from './Layout';

/** Holds the keypad's place while the server works. */
export function Waiting({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <Column role="status" aria-live="polite" centred gap="sm" style={styles.waiting}>
      <ActivityIndicator aria-hidden size="large" color={useColours().action} />
      <AppText variant="heading">{title}</AppText>
      {message && (
        <AppText ink="muted" centred>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ waiting: { minHeight: 240, justifyContent: 'center' } });
