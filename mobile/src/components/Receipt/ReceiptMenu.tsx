import { useNavigation } from '@react-navigation/native';
import { asListed, type Receipt } from '@shikena/domain/receipt';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copyAndSay } from '../Common/CopyableValue';
import { Menu, MenuRow } from '../Common/Menu';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

export function ReceiptMenu({ receipt }: { receipt: Receipt }): ReactNode {
  const navigation = useNavigation();
  return (
    <Menu>
      <MenuRow
        icon={Copy}
        title="Copy reference"
        trailing={false}
        onPress={() => copyAndSay(receipt.reference, 'Reference')}
      />
      <MenuRow
        icon={SERVICE_LOOKS.support.icon}
        title="Report a problem"
        onPress={() => navigation.navigate('NewTicket', { about: asListed(receipt) })}
      />
    </Menu>
  );
}
