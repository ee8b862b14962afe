import { useNavigation } from '@react-navigation/native';
import type { FundingRequest, FundingSession } from '@shikena/domain/funding';
import type { Receipt } from '@shikena/domain/receipt';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { startCardFunding } from '../api/funding';
import { reloadHome } from '../api/home';
import { quickenPolling } from '../api/polling';
import { takeReceipt } from '../api/receipts';
import { openInBrowser } from '../device/browser';
import type { Navigation } from '../navigation/routes';
import { stopExpectingTransfer } from '../stores/expectedTransfer';
import { usePolledHome } from './useHome';

/** Sends the user to the gateway's page, with the funding's pending receipt waiting for their return. */
export function useCardFunding(forOrder: boolean): UseMutationResult<FundingSession, Error, FundingRequest> {
  const navigation = useNavigation<Navigation>();
  return useMutation({
    mutationFn: startCardFunding,
    async onSuccess({ checkoutUrl, receipt }) {
      if (!navigation.isFocused()) return;
      await openInBrowser(checkoutUrl);
      // On iOS the page opens over the app, which never leaves the front.
      quickenPolling();
      navigation.replace('Receipt', { id: receipt.id, justPaid: true, forOrder });
    },
  });
}

function isArrivedTransfer(receipt: Receipt): boolean {
  return receipt.kind === 'funding' && receipt.channel === 'transfer' && receipt.status === 'success';
}

/** Watches for a bank transfer while its account is on screen, and opens its receipt when it lands. */
export function useTransferWatch(forOrder: boolean): void {
  const navigation = useNavigation<Navigation>();
  const transactions = usePolledHome({ always: true }).data?.transactions ?? [];
  const [knownIds] = useState(() => transactions.map(({ id }) => id));
  const arrived = transactions.find((receipt) => isArrivedTransfer(receipt) && !knownIds.includes(receipt.id));

  useEffect(() => {
    quickenPolling();
    void reloadHome();
  }, []);

  useEffect(() => {
    if (!arrived) return;
    stopExpectingTransfer();
    takeReceipt({ receipt: arrived });
    navigation.replace('Receipt', { id: arrived.id, justPaid: true, forOrder });
  }, [arrived, navigation, forOrder]);
}
