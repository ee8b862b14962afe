import { lookupSchema } from '@shikena/domain/lookup';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../fromPhone';
import { Button } from '../Common/Button';
import { FormField } from '../Common/FormField';

export function SearchForm({ sought, onSearch }: { sought: string; onSearch: (text: string) => void }): ReactNode {
  const form = useSchemaForm(lookupSchema, { text: sought });
  return (
    <form role="search" noValidate onSubmit={form.handleSubmit(({ text }) => onSearch(text))}>
      <FormField control={form.control} name="text" label="Reference, number or email" type="search" autoFocus>
        <Button label="Search" icon={Search} look="main" />
      </FormField>
    </form>
  );
}
