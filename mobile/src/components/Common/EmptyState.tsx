import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';

type Props = { icon: LucideIcon; tone?: Tone; title: string; message: string; action?: Action };

export function EmptyState({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <Column centred style={styles.state}>
      <IconBadge icon={icon} tone={tone} scale="medium" />
      <Column gap="xs">
        <AppText variant="heading" centred>
          {title}
        </AppText>
        <AppText ink="muted" centred>
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button look="outline" {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { padding: space.gutter },
  action: { minWidth: 160 },
});
