import { useIsFocused } from '@react-navigation/native';
import type { TvPackage } from '@shikena/domain/bouquets';
import { formatNairaShort } from '@shikena/domain/money';
import { mostPeriodsOf } from '@shikena/domain/tvChoices';
import type { ReactNode } from 'react';
import type { BouquetPicker } from '../../hooks/useBouquetPicker';
import { rateText } from '../../wording/bouquets';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';
import { Stepper } from '../Common/Stepper';
import { AddOnChoices } from './AddOnChoices';

type Props = { picker: BouquetPicker; onBuy: (chosen: TvPackage, quantity: number) => void };

/** A chosen bouquet's add-ons and months. It steps aside for Confirm, and is as it was on the way back. */
export function PackageSheet({ picker, onBuy }: Props): ReactNode {
  const { chosen, chosenBouquet, choose, quantity, setQuantity } = picker;
  if (!useIsFocused() || !chosen || !chosenBouquet) return null;
  const most = mostPeriodsOf(chosen);
  return (
    <Sheet title={chosenBouquet.name} onClose={() => choose(undefined)}>
      <AppText aria-live="polite" ink="muted">
        {rateText(chosen, picker.differenceOf(chosen))}
      </AppText>
      {chosenBouquet.packages.length > 1 && <AddOnChoices bouquet={chosenBouquet} chosen={chosen} onChoose={choose} />}
      {most > 1 && <Stepper unit={chosen.period ?? 'period'} value={quantity} most={most} onChange={setQuantity} />}
      <Button
        label={`Continue with ${formatNairaShort(chosen.priceKobo * quantity)}`}
        onPress={() => onBuy(chosen, quantity)}
      />
    </Sheet>
  );
}
