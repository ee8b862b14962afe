import type { Decoder } from '@shikena/domain/decoders';
import type { Draft } from '@shikena/domain/draft';
import type { ReactElement } from 'react';
import { AirtimeScreen } from '../screens/AirtimeScreen';
import { BouquetsScreen } from '../screens/BouquetsScreen';
import { ConfirmScreen } from '../screens/ConfirmScreen';
import { DataScreen } from '../screens/DataScreen';
import { DecoderScreen } from '../screens/DecoderScreen';
import { ElectricityScreen } from '../screens/ElectricityScreen';
import { ExamPinsScreen } from '../screens/ExamPinsScreen';
import { FundScreen } from '../screens/FundScreen';
import { NewDecoderScreen } from '../screens/NewDecoderScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { ReceiptScreen } from '../screens/ReceiptScreen';
import { ShareReceiptScreen } from '../screens/ShareReceiptScreen';
import { TvScreen } from '../screens/TvScreen';
import { Stack } from './stack';

export type PurchaseRoutes = {
  Fund: { shortfallKobo: number } | undefined;
  Airtime: undefined;
  Data: undefined;
  Tv: undefined;
  NewDecoder: undefined;
  Decoder: { id: string };
  Bouquets: { decoder: Decoder };
  Electricity: undefined;
  ExamPins: undefined;
  Confirm: { draft: Draft };
  /** `forOrder`: a funding that a Confirm, further down the stack, is waiting for. */
  Receipt: { id: string; justPaid?: boolean; forOrder?: boolean };
  ShareReceipt: { id: string };
  Notices: undefined;
};

export const purchaseScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Fund" component={FundScreen} />
    <Stack.Screen name="Airtime" component={AirtimeScreen} />
    <Stack.Screen name="Data" component={DataScreen} />
    <Stack.Screen name="Tv" component={TvScreen} />
    <Stack.Screen name="NewDecoder" component={NewDecoderScreen} />
    <Stack.Screen name="Decoder" component={DecoderScreen} />
    <Stack.Screen name="Bouquets" component={BouquetsScreen} />
    <Stack.Screen name="Electricity" component={ElectricityScreen} />
    <Stack.Screen name="ExamPins" component={ExamPinsScreen} />
    <Stack.Screen name="Confirm" component={ConfirmScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="ShareReceipt" component={ShareReceiptScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
  </Stack.Group>
);
