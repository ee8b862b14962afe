import { useNavigation } from '@react-navigation/native';
import type { SavedDecoder } from '@shikena/domain/decoders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { TappableCard } from '../Common/Card';
import { DecoderSummary } from './DecoderSummary';

export function DecoderRow({ decoder }: { decoder: SavedDecoder }): ReactNode {
  const navigation = useNavigation();
  return (
    <TappableCard onPress={() => navigation.navigate('Decoder', { id: decoder.id })} style={styles.row}>
      <DecoderSummary decoder={decoder} />
    </TappableCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md, paddingHorizontal: space.gutter } });
