import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { Card } from '../components/Common/Card';
import { EmptyState } from '../components/Common/EmptyState';
import { Menu } from '../components/Common/Menu';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { SERVICE_LOOKS } from '../components/Services/serviceLooks';
import { DecoderSummary } from '../components/Tv/DecoderSummary';
import { RemindersRow } from '../components/Tv/RemindersRow';
import { RemoveRow } from '../components/Tv/RemoveRow';
import { RenameRow } from '../components/Tv/RenameRow';
import { SavedDecoderActions } from '../components/Tv/SavedDecoderActions';
import { useHome } from '../hooks/useHome';
import type { ScreenProps } from '../navigation/routes';

export function DecoderScreen({ route, navigation }: ScreenProps<'Decoder'>): ReactNode {
  const home = useHome();
  const decoder = home.data?.decoders.find(({ id }) => id === route.params.id);
  if (!decoder) {
    return (
      <ScreenFrame title="Decoder" onRefresh={home.refetch}>
        {home.data ? (
          <EmptyState
            icon={SERVICE_LOOKS.tv.icon}
            title="This decoder is no longer saved"
            message="Paying for it saves it again."
            action={{ label: 'Pay for TV', onPress: () => navigation.replace('NewDecoder') }}
          />
        ) : (
          <Awaiting query={home} rows={2} />
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title="Decoder" footer={<SavedDecoderActions decoder={decoder} />}>
      <Card>
        <DecoderSummary decoder={decoder} inFull />
      </Card>
      <Menu>
        <RemindersRow decoder={decoder} />
        <RenameRow decoder={decoder} />
        <RemoveRow decoder={decoder} />
      </Menu>
    </ScreenFrame>
  );
}
