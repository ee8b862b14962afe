import { decoderRequest } from '@shikena/domain/verification';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { catalogueQuery } from '../api/catalogue';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { BouquetList } from '../components/Tv/BouquetList';
import { VerifyFailure } from '../components/Verify/VerifyFailure';
import { useBouquetPicker } from '../hooks/useBouquetPicker';
import { useVerification } from '../hooks/useVerification';
import type { ScreenProps } from '../navigation/routes';

export function BouquetsScreen({ route }: ScreenProps<'Bouquets'>): ReactNode {
  const { decoder } = route.params;
  const { found, failure, retry } = useVerification(decoderRequest(decoder));
  const catalogue = useQuery(catalogueQuery('tv'));
  const picker = useBouquetPicker(catalogue.data?.find(({ code }) => code === decoder.provider)?.products, found);
  return (
    <ScreenFrame title="Choose bouquet" onRefresh={catalogue.refetch}>
      <VerifyFailure failure={failure} onRetry={retry} />
      {found && catalogue.data ? (
        <BouquetList decoder={decoder} verification={found} picker={picker} />
      ) : (
        !failure && <Awaiting query={catalogue} />
      )}
    </ScreenFrame>
  );
}
