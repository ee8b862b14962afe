import { formatPhone, parsePhone } from '@shikena/domain/phone';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useContacts } from '../../hooks/useContacts';
import type { Recipient } from '../../hooks/useRecipient';
import { refreshContacts } from '../../stores/contacts';
import { EmptyState } from '../Common/EmptyState';
import { SkeletonRows } from '../Common/Skeleton';

export function NoPeople({ search, recipient }: { search: string; recipient: Recipient }): ReactNode {
  const { access, book, reading } = useContacts((contacts) => contacts);
  const typeInstead = { label: 'Type the number', onPress: recipient.contacts.close };

  if (reading === 'underWay') return <SkeletonRows count={5} />;
  if (book.people.length > 0) {
    const typed = parsePhone(search);
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="No contact matches"
        message={typed.ok ? 'Check each digit before you use this number.' : 'Try part of the name, or a few digits.'}
        action={
          typed.ok
            ? { label: `Use ${formatPhone(typed.value)}`, onPress: () => recipient.pick(typed.value) }
            : typeInstead
        }
      />
    );
  }
  if (reading === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Could not read your contacts"
        message="Try again, or close this and type the number."
        action={{ label: 'Try again', onPress: refreshContacts }}
      />
    );
  }
  return (
    <EmptyState
      icon={BookUser}
      title={access === 'chosen' ? 'No numbers shared yet' : 'No numbers on this phone'}
      message={`Contacts that you ${access === 'chosen' ? 'share' : 'save'} will show here.`}
      action={typeInstead}
    />
  );
}
