import { PIN_LENGTH } from '@shikena/domain/pin';
import Delete from 'lucide-react-native/icons/delete';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePrivateScreen } from '../../hooks/usePrivateScreen';
import { radius, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { TappableCard } from './Card';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';

const DIGIT_ROWS = ['123', '456', '789'];

type Props = {
  prompt: string;
  /** Shown in the prompt's place until the user types again. */
  error?: string;
  onComplete: (pin: string) => void;
  onForgot?: () => void;
};

/** Our own keypad, so that no keyboard app sees the PIN. The last digit submits it. */
export function PinPad({ prompt, error, onComplete, onForgot }: Props): ReactNode {
  usePrivateScreen();
  const styles = useStyles();
  const colours = useColours();
  // A ref, so that taps quicker than a slow phone's renders all count.
  const pin = useRef('');
  const [typedCount, setTypedCount] = useState(0);
  const shownError = typedCount === 0 ? error : undefined;

  function edit(change: (digits: string) => string): void {
    const digits = change(pin.current);
    pin.current = digits.length === PIN_LENGTH ? '' : digits;
    setTypedCount(pin.current.length);
    if (digits.length === PIN_LENGTH) onComplete(digits);
  }

  const digitKey = (digit: string): ReactNode => (
    <TappableCard key={digit} onPress={() => edit((digits) => digits + digit)} style={styles.key}>
      <AppText variant="large" tight>
        {digit}
      </AppText>
    </TappableCard>
  );

  return (
    <Column gap="sm">
      <AppText
        role={shownError ? 'alert' : undefined}
        aria-live="polite"
        variant="strong"
        ink={shownError ? 'danger' : 'plain'}
        centred
      >
        {shownError ?? prompt}
      </AppText>
      <Row
        accessible
        role="img"
        aria-label={`${typedCount} of ${PIN_LENGTH} digits entered`}
        gap="gutter"
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < typedCount && styles.typedDot]} />
        ))}
      </Row>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap="sm">
        {onForgot ? (
          <Tappable onPress={onForgot} style={[styles.key, styles.bareKey]}>
            <AppText variant="label" ink="brand" centred tight>
              Forgot PIN?
            </AppText>
          </Tappable>
        ) : (
          <View style={[styles.key, styles.bareKey]} />
        )}
        {digitKey('0')}
        <Tappable
          aria-label="Delete last digit"
          onPress={() => edit((digits) => digits.slice(0, -1))}
          style={[styles.key, styles.bareKey]}
        >
          <Delete color={colours.ink.plain} />
        </Tappable>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  dots: { justifyContent: 'center', paddingBottom: space.sm },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2, borderColor: colours.inputEdge },
  typedDot: { backgroundColor: colours.action, borderColor: colours.action },
  key: { flex: 1, minHeight: 50, alignItems: 'center', borderRadius: radius.control },
  bareKey: { borderWidth: 1, borderColor: 'transparent' },
}));
