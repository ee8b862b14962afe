import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column, Row } from './Layout';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  columns?: number;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value>({ label, options, value, columns, onChange }: Props<Value>): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            detail={option.detail}
            columns={columns}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
