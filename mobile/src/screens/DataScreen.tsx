import { bestValueAmong, plansMatching, type DataPlan } from '@shikena/domain/dataPlans';
import { NETWORK_NAMES } from '@shikena/domain/phone';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { catalogueQuery } from '../api/catalogue';
import { Awaiting } from '../components/Common/Awaiting';
import { Column } from '../components/Common/Layout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { ScreenList } from '../components/Common/ScreenList';
import { ContactPicker } from '../components/Contacts/ContactPicker';
import { NoPlans } from '../components/Data/NoPlans';
import { ANY_PLAN, PlanFilters } from '../components/Data/PlanFilters';
import { PlanRow } from '../components/Data/PlanRow';
import { RecipientFields } from '../components/Recipient/RecipientFields';
import { useOpenConfirm } from '../hooks/useOpenConfirm';
import { useRecipient } from '../hooks/useRecipient';

export function DataScreen(): ReactNode {
  const recipient = useRecipient();
  const catalogue = useQuery(catalogueQuery('data'));
  const openConfirm = useOpenConfirm();
  const [filter, setFilter] = useState(ANY_PLAN);
  const list = useRef<FlatList<DataPlan>>(null);

  const products = catalogue.data?.find(({ code }) => code === recipient.network)?.products ?? [];
  const plans = plansMatching(products, filter.validity, filter.search);
  const bestValue = bestValueAmong(plans);

  // A tap goes straight to Confirm, so no plan is ever held over from another network.
  function choose({ code, name, priceKobo, validityDays }: DataPlan): void {
    const to = recipient.submit();
    if (!to) return list.current?.scrollToOffset({ offset: 0 });
    openConfirm({
      item: { category: 'data', provider: to.network, productCode: code, recipient: to.phone },
      providerName: NETWORK_NAMES[to.network],
      productName: name,
      amountKobo: priceKobo,
      validityDays,
    });
  }

  return (
    <ScreenFrame title="Buy data" holdsList>
      <ScreenList
        ref={list}
        data={plans}
        initialNumToRender={6}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <PlanRow plan={item} bestValue={item === bestValue} onPress={() => choose(item)} />}
        onRefresh={catalogue.refetch}
        ListHeaderComponent={
          <Column gap="gutter">
            <RecipientFields recipient={recipient} />
            {products.length > 0 && <PlanFilters filter={filter} onChange={setFilter} />}
          </Column>
        }
        ListEmptyComponent={
          recipient.network && !catalogue.data ? (
            <Awaiting query={catalogue} />
          ) : (
            <NoPlans network={recipient.network} filtered={products.length > 0} onShowAll={() => setFilter(ANY_PLAN)} />
          )
        }
      />
      {recipient.contacts.pickerOpen && <ContactPicker recipient={recipient} />}
    </ScreenFrame>
  );
}
