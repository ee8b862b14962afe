import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@shikena/domain/draft';
import { Keyboard } from 'react-native';
import { useHome } from './useHome';

type Choice = Omit<Draft, 'price'> & { amountKobo: number };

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
