import type { Receipt } from '@shikena/domain/receipt';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightColours } from '../../theme/colours';
import { radius, space } from '../../theme/tokens';
import { ColoursContext } from '../../theme/useColours';
import { sharedFacts } from '../../wording/facts';
import { newsOf, statusOf } from '../../wording/statuses';
import { AppText } from '../Common/AppText';
import { Brand } from '../Common/Brand';
import { FactList } from '../Common/FactList';
import { Row } from '../Common/Layout';
import { Verdict } from './Verdict';

/** The receipt as others will see it: always on white, whatever the phone's theme. */
export function ReceiptPicture({ receipt, ref }: { receipt: Receipt; ref: Ref<View> }): ReactNode {
  const headline = receipt.status === 'success' ? newsOf(receipt).headline : statusOf(receipt).word;
  return (
    <View style={styles.frame}>
      {/* Android captures only a view that it has not flattened away, and leaves any transparency black. */}
      <View ref={ref} collapsable={false} style={styles.paper}>
        <ColoursContext value={lightColours}>
          <Row spread wrap>
            <Brand />
            <AppText ink="muted">Receipt</AppText>
          </Row>
          <Verdict receipt={receipt} headline={headline} />
          <FactList facts={sharedFacts(receipt)} />
          <AppText variant="caption" ink="muted" centred>
            Delivered or refunded. Never charged twice.
          </AppText>
        </ColoursContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderColor: lightColours.edge, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  paper: { gap: space.gutter, padding: space.gutter, backgroundColor: lightColours.solid },
});
