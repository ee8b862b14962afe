import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { providerColours } from '../../theme/providerColours';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { FieldNote } from '../Common/Field';
import { Column, Row } from '../Common/Layout';
import { useGridCell } from '../Common/useGridCell';

const MARK_SIZE = 14;

type Props<Code extends string> = {
  label: string;
  providers: { code: Code; name: string }[];
  value: Code | null;
  onChange: (code: Code) => void;
  error?: string;
  hint?: string;
};

export function ProviderPicker<Code extends string>({
  label,
  providers,
  value,
  onChange,
  error,
  hint,
}: Props<Code>): ReactNode {
  const cell = useGridCell(4);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {providers.map(({ code, name }) => {
          const { ground, ink } = providerColours(code);
          const chosen = code === value;
          return (
            <TappableCard
              key={code}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(code)}
              style={[cell, styles.provider, chosen && { backgroundColor: ground, borderColor: ground }]}
            >
              {chosen ? (
                <Check color={ink} size={MARK_SIZE} strokeWidth={4} />
              ) : (
                <View style={[styles.dot, { backgroundColor: ground }]} />
              )}
              <AppText variant="label" style={chosen && { color: ink }}>
                {name}
              </AppText>
            </TappableCard>
          );
        })}
      </Row>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  provider: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  dot: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.pill },
});
