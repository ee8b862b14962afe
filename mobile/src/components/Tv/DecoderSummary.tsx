import type { SavedDecoder } from '@shikena/domain/decoders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { decoderFacts, decoderTitle } from '../../wording/decoders';
import { AppText } from '../Common/AppText';
import { FactList } from '../Common/FactList';
import { Column, Row } from '../Common/Layout';
import { ProviderTag } from '../Common/Tag';
import { StandingLine } from '../Verify/StandingLine';

/** Which decoder this is and how it stands: in one line for a list, or `inFull`. */
export function DecoderSummary({ decoder, inFull }: { decoder: SavedDecoder; inFull?: boolean }): ReactNode {
  return (
    <Column gap={inFull ? 'md' : 'xs'}>
      <Row gap="sm" style={styles.heading}>
        <Column fill>
          <AppText variant={inFull ? 'large' : 'strong'}>{decoderTitle(decoder)}</AppText>
        </Column>
        <ProviderTag code={decoder.provider} name={decoder.providerName} />
      </Row>
      {inFull ? (
        <FactList facts={decoderFacts(decoder)} />
      ) : (
        <AppText variant="caption" ink="muted">
          {[decoder.bouquet, decoder.number].filter(Boolean).join(' · ')}
        </AppText>
      )}
      <StandingLine standing={decoder} />
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start' } });
