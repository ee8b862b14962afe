import type { Category, Provider } from '@shikena/domain/catalogue';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { catalogueQuery } from '../../api/catalogue';
import { Awaiting } from '../Common/Awaiting';
import { EmptyState } from '../Common/EmptyState';
import { ScreenFrame } from '../Common/ScreenFrame';
import { SERVICE_LOOKS } from './serviceLooks';

export type CatalogueFormProps = { title: string; providers: Provider[] };

type Props = { category: Category; title: string; form: ComponentType<CatalogueFormProps> };

/** Shows a service's form once there is something to sell, and until then says why not. */
export function WithCatalogue({ category, title, form: Form }: Props): ReactNode {
  const catalogue = useQuery(catalogueQuery(category));
  if (catalogue.data?.length) return <Form title={title} providers={catalogue.data} />;
  return (
    <ScreenFrame title={title} onRefresh={catalogue.refetch}>
      {catalogue.data ? (
        <EmptyState
          icon={SERVICE_LOOKS[category].icon}
          title="Not on sale right now"
          message="Pull down to check again."
        />
      ) : (
        <Awaiting query={catalogue} rows={2} />
      )}
    </ScreenFrame>
  );
}
