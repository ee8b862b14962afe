import { periodsAmong, receptionsAmong } from '@shikena/domain/bouquets';
import type { ReactNode } from 'react';
import type { BouquetPicker } from '../../hooks/useBouquetPicker';
import { PERIOD_NAMES, RECEPTION_NAMES } from '../../wording/bouquets';
import { Segments } from '../Common/Segments';

type Props<Value extends string> = {
  label: string;
  offered: Value[];
  names: Record<Value, string>;
  value?: Value;
  onChange: (value: Value) => void;
};

function OfferedSegments<Value extends string>({ offered, names, value, ...rest }: Props<Value>): ReactNode {
  if (!value || offered.length < 2) return null;
  const options: Partial<Record<Value, string>> = {};
  for (const option of offered) options[option] = names[option];
  return <Segments options={options} value={value} {...rest} />;
}

/** Asks about reception and period only where the provider sells more than one. */
export function BouquetFilters({ picker: { packages, filter, setFilter } }: { picker: BouquetPicker }): ReactNode {
  return (
    <>
      <OfferedSegments
        label="Reception"
        offered={receptionsAmong(packages)}
        names={RECEPTION_NAMES}
        value={filter.reception}
        onChange={(reception) => setFilter({ ...filter, reception })}
      />
      <OfferedSegments
        label="Period"
        offered={periodsAmong(packages, filter.reception)}
        names={PERIOD_NAMES}
        value={filter.period}
        onChange={(period) => setFilter({ ...filter, period })}
      />
    </>
  );
}
