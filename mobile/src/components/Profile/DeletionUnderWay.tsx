import { useNavigation } from '@react-navigation/native';
import { formatNaira } from '@shikena/domain/money';
import type { Deletion } from '@shikena/domain/profile';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { cancelDeletion } from '../../api/deletion';
import { dateText } from '../../wording/dates';
import { Card } from '../Common/Card';
import { CopyableValue } from '../Common/CopyableValue';
import { Headline } from '../Common/Headline';
import { ScreenFrame } from '../Common/ScreenFrame';
import { Submit } from '../Common/Submit';
import { toast } from '../Common/Toasts';

type Props = { title: string; deletion: Deletion; balanceKobo: number };

export function DeletionUnderWay({ title, deletion, balanceKobo }: Props): ReactNode {
  const navigation = useNavigation();
  const cancelling = useMutation({
    mutationFn: cancelDeletion,
    onSuccess() {
      toast('Your account will be kept');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <ScreenFrame
      title={title}
      footer={<Submit label="Keep my account" sending={cancelling} onPress={cancelling.mutate} />}
    >
      <Headline icon={Clock} tone="warning" title="Deletion requested">
        We will delete your account on {dateText(deletion.dueAt)}. Until then it cannot buy or be funded.
      </Headline>
      {balanceKobo > 0 && (
        <Card>
          <CopyableValue
            label="Claim reference"
            value={deletion.claimReference}
            detail={`Quote it to support to claim your ${formatNaira(balanceKobo)}, even after that date. Keep it private.`}
            copyLabel="Copy claim reference"
          />
        </Card>
      )}
    </ScreenFrame>
  );
}
