import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copyText } from '../../device/clipboard';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { toast } from './Toasts';

export async function copyAndSay(text: string, what: string): Promise<void> {
  if (await copyText(text)) toast(`${what} copied`);
  else toast('Could not copy. Press and hold the text instead.', 'danger');
}

type Props = {
  label: string;
  /** Copied as it is. `shown` may group it for reading. */
  value: string;
  shown?: string;
  detail?: string;
  copyLabel: string;
  onCopy?: () => void;
};

/** A number that the user came here for, such as a token or an account number, with its Copy button. */
export function CopyableValue({ label, value, shown = value, detail, copyLabel, onCopy }: Props): ReactNode {
  function copy(): void {
    onCopy?.();
    void copyAndSay(value, label);
  }
  return (
    <Column>
      <Column gap="hair">
        <AppText variant="label" ink="muted" centred>
          {label}
        </AppText>
        <AppText selectable variant={shown.length > 10 ? 'large' : 'amount'} tight figures centred>
          {shown}
        </AppText>
        {detail && (
          <AppText selectable ink="muted" figures centred>
            {detail}
          </AppText>
        )}
      </Column>
      <Button look="outline" icon={Copy} label={copyLabel} onPress={copy} />
    </Column>
  );
}
