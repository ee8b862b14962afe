import { sectionOf } from '@shikena/domain/addressBook';
import type { Person } from '@shikena/domain/contact';
import { peopleMatching } from '@shikena/domain/contactSearch';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { useContacts } from '../../hooks/useContacts';
import type { Recipient } from '../../hooks/useRecipient';
import { Column } from '../Common/Layout';
import { ScreenList } from '../Common/ScreenList';
import { Section } from '../Common/Section';
import { RecentNumbers } from '../Recipient/RecentNumbers';
import { MissingContacts } from './MissingContacts';
import { NoPeople } from './NoPeople';
import { PersonRow } from './PersonRow';

type Props = { search: string; recipient: Recipient };

export const PeopleList = memo(function PeopleList({ search, recipient }: Props): ReactNode {
  const everyone = useContacts(({ book }) => book.people);
  const people = useMemo(() => peopleMatching(everyone, search), [everyone, search]);
  const browsing = search === '';

  const list = useRef<FlatList<Person>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  function renderPerson({ item, index }: ListRenderItemInfo<Person>): ReactElement {
    const row = <PersonRow person={item} recipient={recipient} />;
    const above = people[index - 1];
    const opensSection = browsing && (!above || sectionOf(above) !== sectionOf(item));
    return opensSection ? <Section title={sectionOf(item)}>{row}</Section> : row;
  }

  return (
    <ScreenList
      ref={list}
      data={people}
      renderItem={renderPerson}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      ListHeaderComponent={
        <Column>
          <MissingContacts />
          {browsing && (
            <Section title="Recent">
              <RecentNumbers recipient={recipient} />
            </Section>
          )}
        </Column>
      }
      ListEmptyComponent={<NoPeople search={search} recipient={recipient} />}
    />
  );
});
