import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { radius, size, space } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';
import { problemText } from '../../wording/problems';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';

const ICONS: Record<Tone, LucideIcon> = {
  brand: Info,
  muted: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

type Props = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  /** Something is under way: a spinner takes the icon's place. */
  busy?: boolean;
  actions?: Action[];
};

export function Callout({ tone, title, message, icon: Icon = ICONS[tone], busy, actions }: Props): ReactNode {
  const colours = useColours();
  const ink = colours.ink[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: colours.wash[tone], borderColor: `${ink}40` }]}
    >
      <View aria-hidden style={styles.icon}>
        {busy ? <ActivityIndicator color={ink} /> : <Icon color={ink} size={size.icon} />}
      </View>
      <Column fill gap="hair">
        {title && (
          <AppText variant="strong" ink={tone === 'muted' ? 'plain' : tone}>
            {title}
          </AppText>
        )}
        {message && <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>}
        {actions && (
          <Row wrap gap="lg" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} look="link" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Says in plain words why something failed, or shows nothing if it did not. */
export function Problem({ error, onRetry }: { error: Error | null; onRetry?: () => unknown }): ReactNode {
  const actions = onRetry && [{ label: 'Try again', onPress: onRetry }];
  return error && <Callout tone="danger" message={problemText(error)} actions={actions} />;
}

const styles = StyleSheet.create({
  callout: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.control, borderWidth: 1 },
  icon: { paddingTop: 1 },
  actions: { rowGap: 0, marginBottom: -space.sm },
});
