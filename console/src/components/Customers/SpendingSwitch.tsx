import type { CustomerFile } from '@shikena/domain/agentFiles';
import { noteSchema } from '@shikena/domain/agentRequests';
import { Pause, Play } from 'lucide-react';
import type { ReactNode } from 'react';
import { setSpendingPaused } from '../../api/actions';
import { useSchemaForm } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { ConfirmedAction } from '../Common/ConfirmedAction';
import { FormField } from '../Common/FormField';

const PAUSING = {
  opener: { label: 'Pause spending', icon: Pause },
  consequence: 'Nothing can be bought from this wallet until an agent resumes it. Money can still come in.',
  doneText: 'Spending is paused.',
};

const RESUMING = {
  opener: { label: 'Resume spending', icon: Play },
  consequence: 'First be sure that you are talking to the owner, and that they have changed their password and PIN.',
  doneText: 'Spending has resumed.',
};

/** One for each direction, so that a colleague's pause can never turn an open "Pause" dialog into "Resume". */
export function SpendingSwitch({ customer, pauses }: { customer: CustomerFile; pauses: boolean }): ReactNode {
  const form = useSchemaForm(noteSchema, { note: '' });
  const words = pauses ? PAUSING : RESUMING;
  return (
    <ConfirmedAction
      {...words}
      offered={customer.spendingPaused !== pauses}
      question={`${words.opener.label} for ${customerName(customer)}?`}
      confirmer={words.opener}
      form={form}
      act={({ note }) => setSpendingPaused(customer.id, pauses, note)}
    >
      <FormField control={form.control} name="note" label="Note" rows={3} />
    </ConfirmedAction>
  );
}
