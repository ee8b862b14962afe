import { likeliestPackage, type TvPackage } from '@shikena/domain/bouquets';
import type { Decoder } from '@shikena/domain/decoders';
import { hasOptions, packageChoice } from '@shikena/domain/tvChoices';
import type { Verification } from '@shikena/domain/verification';
import type { ReactNode } from 'react';
import type { BouquetPicker } from '../../hooks/useBouquetPicker';
import { useOpenConfirm } from '../../hooks/useOpenConfirm';
import { AppText } from '../Common/AppText';
import { EmptyState } from '../Common/EmptyState';
import { Column, Row } from '../Common/Layout';
import { ProviderTag } from '../Common/Tag';
import { SERVICE_LOOKS } from '../Services/serviceLooks';
import { BouquetFilters } from './BouquetFilters';
import { BouquetRow } from './BouquetRow';
import { PackageSheet } from './PackageSheet';

type Props = { decoder: Decoder; verification: Verification; picker: BouquetPicker };

export function BouquetList({ decoder, verification, picker }: Props): ReactNode {
  const openConfirm = useOpenConfirm();
  const buy = (chosen: TvPackage, quantity: number): void =>
    openConfirm(packageChoice(decoder, verification, chosen, quantity));

  if (picker.bouquets.length === 0) {
    const title = `No ${decoder.providerName} bouquets right now`;
    return <EmptyState icon={SERVICE_LOOKS.tv.icon} title={title} message="Pull down to check again." />;
  }
  return (
    <>
      <Row gap="sm">
        <ProviderTag code={decoder.provider} name={decoder.providerName} />
        <Column fill>
          <AppText variant="caption" ink="muted">
            {[verification.customerName, decoder.number].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Column gap="sm">
        <BouquetFilters picker={picker} />
        {picker.bouquets.map((bouquet) => {
          const shown = likeliestPackage(bouquet, picker.current);
          return (
            <BouquetRow
              key={bouquet.name}
              bouquet={bouquet}
              shown={shown}
              current={shown === picker.current}
              differenceKobo={picker.differenceOf(shown)}
              onPress={() => (hasOptions(bouquet) ? picker.choose(shown) : buy(shown, 1))}
            />
          );
        })}
      </Column>
      <PackageSheet picker={picker} onBuy={buy} />
    </>
  );
}
