import type { Receipt } from '@shikena/domain/receipt';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copyAndSay } from '../Common/CopyableValue';
import { Menu, MenuRow } from '../Common/Menu';

export function ReceiptMenu({ receipt }: { receipt: Receipt }): ReactNode {
  return (
    <Menu>
      <MenuRow
        icon={Copy}
        title="Copy reference"
        trailing={false}
        onPress={() => copyAndSay(receipt.reference, 'Reference')}
      />
    </Menu>
  );
}
