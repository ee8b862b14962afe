import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { palette, radius, size, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

export function Menu({ children }: { children: ReactNode }): ReactNode {
  return <Card style={useStyles().menu}>{children}</Card>;
}

type RowProps = TappableProps & {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
};

export function MenuRow({ icon, tone, title, subtitle, trailing, ...tappable }: RowProps): ReactNode {
  const colours = useColours();
  return (
    <Tappable {...tappable} style={useStyles().row}>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <Column fill gap="hair">
          <AppText variant="strong" ink={tone === 'danger' ? tone : 'plain'}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" ink="muted">
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing ?? <ChevronRight color={colours.ink.muted} size={size.icon} />}
      </Row>
    </Tappable>
  );
}

type SwitchProps = Pick<RowProps, 'icon' | 'title' | 'subtitle'> & { on: boolean; onSwitch: (on: boolean) => void };

/** The whole row is the control, so the switch in it only shows the state. */
export function MenuSwitch({ on, onSwitch, ...row }: SwitchProps): ReactNode {
  const styles = useStyles();
  // Only a picture: the whole row is the switch, and a control cannot hold another.
  const state = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <MenuRow {...row} role="switch" aria-checked={on} onPress={() => onSwitch(!on)} trailing={state} />;
}

const useStyles = themedStyles((colours) => ({
  menu: { gap: 0, padding: 0 },
  track: { width: size.target, padding: space.hair, backgroundColor: colours.inputEdge, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.action },
  thumb: { width: size.icon, height: size.icon, backgroundColor: palette.white, borderRadius: radius.pill },
  // The card clips the first row's rule, which leaves rules only between rows.
  row: { marginTop: -1, padding: space.md, borderTopColor: colours.edge, borderTopWidth: 1 },
}));
