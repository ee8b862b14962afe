import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useLocked } from '../../hooks/appLock';
import type { Recipient } from '../../hooks/useRecipient';
import { IconButton } from '../Common/IconButton';
import { ScreenFrame } from '../Common/ScreenFrame';
import { ScreenHeader } from '../Common/ScreenHeader';
import { SearchField } from '../Common/SearchField';
import { PeopleList } from './PeopleList';

const TITLE = 'Who is it for?';

/**
 * A modal and not a route, so that no name ever sits in navigation state. Render it outside any other list: in a
 * browser, a list within a list does not scroll by itself.
 */
export function ContactPicker({ recipient }: { recipient: Recipient }): ReactNode {
  const [search, setSearch] = useState('');
  // The typed letter shows first, and the rows follow.
  const settledSearch = useDeferredValue(search.trim());
  // A modal is a window of its own, so it is not hidden with the app.
  const locked = useLocked();
  const { close } = recipient.contacts;
  return (
    <Modal aria-label={TITLE} visible={!locked} statusBarTranslucent navigationBarTranslucent onRequestClose={close}>
      <ScreenFrame
        holdsList
        header={
          <>
            <ScreenHeader
              title={TITLE}
              withBack={false}
              action={<IconButton raised icon={X} label="Close" onPress={close} />}
            />
            <SearchField label="Search name or number" value={search} onChangeText={setSearch} />
          </>
        }
      >
        <PeopleList search={settledSearch} recipient={recipient} />
      </ScreenFrame>
    </Modal>
  );
}
