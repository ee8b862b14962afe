import { useQueryClient } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { EmptyState } from '../components/Common/EmptyState';
import { PageFrame } from '../components/Common/PageFrame';
import { SearchForm } from '../components/Lookup/SearchForm';
import { SearchResults } from '../components/Lookup/SearchResults';

export function LookupPage(): ReactNode {
  // Kept here, a search survives Back and a reload, and no customer's number or email enters an address.
  const sought = useHistoryState<string | null>() ?? '';
  const [here, navigate] = useLocation();
  const cache = useQueryClient();

  function search(text: string): void {
    if (text === sought) void cache.invalidateQueries();
    else navigate(here, { state: text });
  }

  return (
    <PageFrame title="Lookup" summary="Find an order, a payment or a customer.">
      <SearchForm key={sought} sought={sought} onSearch={search} />
      {sought ? (
        <SearchResults sought={sought} />
      ) : (
        <EmptyState
          icon={Search}
          title="Paste what the customer gave you"
          advice="An order or gateway reference; a phone, smartcard or meter number; or the customer’s email."
        />
      )}
    </PageFrame>
  );
}
