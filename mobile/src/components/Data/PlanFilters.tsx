import type { Validity } from '@shikena/domain/dataPlans';
import type { ReactNode } from 'react';
import { Column } from '../Common/Layout';
import { SearchField } from '../Common/SearchField';
import { Segments } from '../Common/Segments';

type PlanFilter = { validity: Validity; search: string };

export const ANY_PLAN: PlanFilter = { validity: 'all', search: '' };

const VALIDITIES: Record<Validity, string> = {
  all: 'All',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  longer: 'Longer',
};

export function PlanFilters({
  filter,
  onChange,
}: {
  filter: PlanFilter;
  onChange: (filter: PlanFilter) => void;
}): ReactNode {
  return (
    <Column gap="sm">
      <Segments
        label="Validity"
        options={VALIDITIES}
        value={filter.validity}
        onChange={(validity) => onChange({ ...filter, validity })}
      />
      <SearchField
        label="Search by size or price"
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
    </Column>
  );
}
