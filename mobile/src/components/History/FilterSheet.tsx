import type { HistoryFilter } from '@shikena/domain/history';
import { useState, type ReactNode } from 'react';
import { STATUS_NAMES, TYPE_NAMES } from '../../wording/history';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/ChipGroup';
import { DayField } from '../Common/DayField';
import { FieldNote } from '../Common/Field';
import { Sheet } from '../Common/Sheet';

function allOr<Value extends string>(names: Record<Value, string>): { value: Value | undefined; label: string }[] {
  return [
    { value: undefined, label: 'All' },
    ...(Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] })),
  ];
}

type Props = { filter: HistoryFilter; onDone: (filter: HistoryFilter) => void };

export function FilterSheet({ filter, onDone }: Props): ReactNode {
  const [edited, setEdited] = useState(filter);
  const edit = (change: HistoryFilter): void => setEdited({ ...edited, ...change });
  const backwards = !!edited.from && !!edited.to && edited.from > edited.to;
  return (
    <Sheet title="Filter history" onClose={() => onDone(filter)}>
      <ChipGroup label="Type" options={allOr(TYPE_NAMES)} value={edited.type} onChange={(type) => edit({ type })} />
      <ChipGroup
        label="Status"
        options={allOr(STATUS_NAMES)}
        value={edited.status}
        onChange={(status) => edit({ status })}
      />
      <DayField label="From" day={edited.from} onChange={(from) => edit({ from })} />
      <DayField label="To" day={edited.to} onChange={(to) => edit({ to })} />
      {backwards && <FieldNote error="The last day is before the first." />}
      <Button label="Show results" disabled={backwards} onPress={() => onDone(edited)} />
    </Sheet>
  );
}
