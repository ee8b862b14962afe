import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '@shikena/domain/receipt';
import { primeReceipt } from '../api/receipts';

export function useOpenReceipt(): (receipt: Receipt) => void {
  const navigation = useNavigation();
  return (receipt) => {
    primeReceipt(receipt);
    navigation.navigate('Receipt', { id: receipt.id });
  };
}
