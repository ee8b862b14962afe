import type { Bouquet, TvPackage } from '@shikena/domain/bouquets';
import { formatNairaShort } from '@shikena/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { differenceText, packageNote } from '../../wording/bouquets';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { Row } from '../Common/Layout';
import { Tag } from '../Common/Tag';

type Props = {
  bouquet: Bouquet;
  /** The package whose price stands for the bouquet. */
  shown: TvPackage;
  current: boolean;
  differenceKobo: number | null;
  onPress: () => void;
};

export function BouquetRow({ bouquet, shown, current, differenceKobo, onPress }: Props): ReactNode {
  const note = packageNote(shown, bouquet);
  const difference = differenceText(differenceKobo);
  return (
    <TappableCard onPress={onPress} style={styles.row}>
      <Row gap="sm">
        <Row fill wrap gap="sm" style={styles.name}>
          <AppText variant="large">{bouquet.name}</AppText>
          {current && <Tag tone="brand" label="Current" />}
        </Row>
        <AppText variant="large" ink="brand" figures>
          {formatNairaShort(shown.priceKobo)}
        </AppText>
      </Row>
      {(note ?? difference) && (
        <Row gap="sm">
          <AppText variant="caption" ink="muted" style={styles.note}>
            {note}
          </AppText>
          <AppText variant="caption" ink="muted">
            {difference}
          </AppText>
        </Row>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.hair, paddingVertical: space.md, paddingHorizontal: space.gutter },
  name: { rowGap: 0 },
  note: { flex: 1 },
});
