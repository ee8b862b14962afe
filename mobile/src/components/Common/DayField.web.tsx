import type { CSSProperties, ReactNode } from 'react';
import { fonts, radius, size, space } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import type { DayFieldProps } from './DayField';
import { Column } from './Layout';

export function DayField({ label, day, onChange }: DayFieldProps): ReactNode {
  const colours = useColours();
  const style: CSSProperties = {
    height: size.control,
    padding: `0 ${space.md}px`,
    border: `1px solid ${colours.inputEdge}`,
    borderRadius: radius.control,
    background: colours.surface,
    color: colours.ink.plain,
    colorScheme: colours.scheme,
    font: `16px ${fonts.regular}`,
  };
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {/* Without a `max`, a browser takes a year of six digits. */}
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={day ?? ''}
        onChange={({ target }) => onChange(target.value || undefined)}
        style={style}
      />
    </Column>
  );
}
