import type { AttentionItem } from '@shikena/domain/agentFiles';
import { noteSchema } from '@shikena/domain/agentRequests';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { closeAttentionItem } from '../../api/actions';
import { useSchemaForm } from '../../fromPhone';
import { ConfirmedAction } from '../Common/ConfirmedAction';
import { FormField } from '../Common/FormField';

function consequenceOf({ kind, creditable }: AttentionItem): string {
  if (kind === 'order_unanswered') {
    return 'The order stays pending. The vendor is asked again in a day, and it comes back here unless that settles it.';
  }
  return creditable
    ? 'No wallet is credited. Lookup still finds the payment by its reference, should that change.'
    : 'It leaves the list for every agent. Say what was done about it.';
}

export function CloseItem({ item }: { item: AttentionItem }): ReactNode {
  const form = useSchemaForm(noteSchema, { note: '' });
  return (
    <ConfirmedAction
      opener={{ label: 'Close with a note', icon: Check }}
      question="Close this item?"
      consequence={consequenceOf(item)}
      confirmer={{ label: 'Close item' }}
      doneText="The item is closed."
      form={form}
      act={({ note }) => closeAttentionItem(item.id, note)}
    >
      <FormField control={form.control} name="note" label="Note" rows={3} />
    </ConfirmedAction>
  );
}
