import { useNavigation } from '@react-navigation/native';
import type { Choice } from '@shikena/domain/draft';
import { Keyboard } from 'react-native';
import { useHome } from './useHome';

/** How every service's form ends: its fee is added, and Confirm opens. */
export function useOpenConfirm(): (choice: Choice) => void {
  const navigation = useNavigation();
  const feesKobo = useHome().data?.feesKobo;
  return ({ amountKobo, ...choice }) => {
    if (!feesKobo) return;
    Keyboard.dismiss();
    navigation.navigate('Confirm', {
      draft: { ...choice, price: { amountKobo, feeKobo: feesKobo[choice.item.category] } },
    });
  };
}
