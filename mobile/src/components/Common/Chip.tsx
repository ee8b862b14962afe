import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { useGridCell } from './useGridCell';

type Props = {
  label: string;
  detail?: string;
  chosen: boolean;
  onPress: () => void;
  /** Lays chips out as a grid with this many to a line. */
  columns?: number;
};

/** One choice among several. Its parent has the role `radiogroup`. */
export function Chip({ label, detail, chosen, onPress, columns }: Props): ReactNode {
  const styles = useStyles();
  const cell = useGridCell(columns ?? 1);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen, columns ? cell : styles.loose]}
    >
      <AppText variant="label" ink={chosen ? 'brand' : 'plain'} numberOfLines={1}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="caption" ink="muted" figures numberOfLines={1}>
          {detail}
        </AppText>
      )}
    </Tappable>
  );
}

/** A line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Strip>
      <Row gap="sm" role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </Strip>
  );
}

export function Strip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colours.surface,
    borderColor: colours.edge,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  loose: { maxWidth: 240 },
  chosen: { backgroundColor: colours.wash.brand, borderColor: colours.ink.brand },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
}));
