import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, size, space, textGrowth, typeScale } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export type FieldProps = TextInputProps & {
  label: string;
  /** For a search box, whose placeholder says what it is for. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Large figures, for a number that must be checked by eye. */
  prominent?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  labelHidden,
  error,
  hint,
  prominent,
  leading,
  trailing,
  ...input
}: FieldProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!labelHidden && <AppText variant="label">{label}</AppText>}
      <Row
        gap="sm"
        style={[styles.box, !!trailing && styles.withControl, focused && styles.focused, !!error && styles.refused]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          placeholderTextColor={colours.placeholder}
          cursorColor={colours.action}
          keyboardAppearance={colours.scheme}
          maxFontSizeMultiplier={prominent ? textGrowth.tight : undefined}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, prominent && styles.prominent, input.multiline && styles.tall]}
        />
        {trailing}
      </Row>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <AppText role={error ? 'alert' : undefined} aria-live="polite" variant="caption" ink={error ? 'danger' : 'muted'}>
      {error ?? hint}
    </AppText>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    paddingHorizontal: space.md + space.hair,
    backgroundColor: colours.surface,
    borderColor: colours.inputEdge,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  withControl: { paddingRight: space.xs },
  focused: { borderColor: colours.action, outlineColor: colours.action, outlineWidth: 1, outlineStyle: 'solid' },
  refused: { borderColor: colours.ink.danger, outlineColor: colours.ink.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 0,
    color: colours.ink.plain,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box shows the focus, in place of the browser's own ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prominent: { fontFamily: fonts.strong, fontSize: typeScale.large.fontSize, fontVariant: ['tabular-nums'] },
  tall: {
    minHeight: 2 * size.control,
    maxHeight: 3 * size.control,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
