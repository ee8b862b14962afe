import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../components/Common/Button';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Section } from '../components/Common/Section';
import { DecoderRow } from '../components/Tv/DecoderRow';
import { useSavedDecoders } from '../hooks/useSavedDecoders';
import type { ScreenProps } from '../navigation/routes';
import { NewDecoderScreen } from './NewDecoderScreen';

export function TvScreen({ navigation }: ScreenProps<'Tv'>): ReactNode {
  const decoders = useSavedDecoders();
  if (!decoders.data?.length) return <NewDecoderScreen />;
  return (
    <ScreenFrame
      title="Cable TV"
      onRefresh={decoders.refetch}
      footer={<Button icon={Plus} label="Pay for another decoder" onPress={() => navigation.navigate('NewDecoder')} />}
    >
      <Section title="Saved decoders">
        {decoders.data.map((decoder) => (
          <DecoderRow key={decoder.id} decoder={decoder} />
        ))}
      </Section>
    </ScreenFrame>
  );
}
