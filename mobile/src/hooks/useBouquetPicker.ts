import {
  bouquetsAmong,
  currentPackage,
  differenceKobo,
  offeredFilter,
  packagesAmong,
  type Bouquet,
  type BouquetFilter,
  type TvPackage,
} from '@shikena/domain/bouquets';
import type { Product } from '@shikena/domain/catalogue';
import { mostPeriodsOf } from '@shikena/domain/tvChoices';
import type { AccountDetails } from '@shikena/domain/verification';
import { useState } from 'react';

export type BouquetPicker = {
  packages: TvPackage[];
  filter: BouquetFilter;
  setFilter: (filter: BouquetFilter) => void;
  bouquets: Bouquet[];
  current?: TvPackage;
  /** Always one that is in sight and on sale. */
  chosen?: TvPackage;
  chosenBouquet?: Bouquet;
  choose: (offered: TvPackage | undefined) => void;
  differenceOf: (offered: TvPackage) => number | null;
  quantity: number;
  setQuantity: (quantity: number) => void;
};

export function useBouquetPicker(products: Product[] = [], details: AccountDetails = {}): BouquetPicker {
  const [wantedFilter, setFilter] = useState<BouquetFilter>();
  const [chosenCode, setChosenCode] = useState<string>();
  const [wantedQuantity, setQuantity] = useState(1);

  const packages = packagesAmong(products);
  const current = currentPackage(packages, details);
  const filter = offeredFilter(packages, wantedFilter ?? current);
  const bouquets = bouquetsAmong(packages, filter);
  const isChosen = ({ code }: TvPackage): boolean => code === chosenCode;
  const chosenBouquet = bouquets.find((bouquet) => bouquet.packages.some(isChosen));
  const chosen = chosenBouquet?.packages.find(isChosen);
  return {
    packages,
    filter,
    setFilter,
    bouquets,
    current,
    chosen,
    chosenBouquet,
    choose: (offered) => setChosenCode(offered?.code),
    differenceOf: (offered) => differenceKobo(offered, packages, details),
    quantity: chosen ? Math.min(wantedQuantity, mostPeriodsOf(chosen)) : 1,
    setQuantity,
  };
}
