import { useNavigation } from '@react-navigation/native';
import type { SavedDecoder } from '@shikena/domain/decoders';
import type { ReactNode } from 'react';
import { counted } from '../../wording/counted';
import { Menu, MenuRow } from '../Common/Menu';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

/** Unlike the TV tile this works offline, where someone may need a number to pay at a shop. */
export function SavedDecodersLink({ decoders }: { decoders: SavedDecoder[] }): ReactNode {
  const navigation = useNavigation();
  if (decoders.length === 0) return null;
  return (
    <Menu>
      <MenuRow
        icon={SERVICE_LOOKS.tv.icon}
        title={counted(decoders.length, 'saved decoder')}
        subtitle="Numbers and due dates"
        onPress={() => navigation.navigate('Tv')}
      />
    </Menu>
  );
}
