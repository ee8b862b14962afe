import { CATEGORIES } from '@shikena/domain/catalogue';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '../../theme/tokens';
import { AppText } from '../Common/AppText';
import { DeepCard } from '../Common/DeepCard';
import { GradientBadge } from '../Common/IconBadge';
import { Column, Row } from '../Common/Layout';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

const PROMISES = ['Delivered, or refunded by itself', 'Never charged twice', 'Light on data, steady on a weak signal'];

/** What a newcomer sees first: what we sell, and what we promise. */
export function Promises(): ReactNode {
  return (
    <DeepCard style={styles.card}>
      <Row spread gap="xs" style={styles.services}>
        {CATEGORIES.map((category, index) => (
          <View key={category} style={index % 2 === 0 ? styles.tiltedLeft : styles.tiltedRight}>
            <GradientBadge {...SERVICE_LOOKS[category]} scale="medium" />
          </View>
        ))}
      </Row>
      <Column gap="sm">
        <AppText role="heading" aria-level={1} variant="display" ink="onDeep">
          Pay once.{'\n'}Shikena, it is done.
        </AppText>
        <AppText ink="onDeepMuted">Airtime, data, cable TV, electricity and exam PINs, from one wallet.</AppText>
      </Column>
      <Column>
        {PROMISES.map((promise) => (
          <Row key={promise} gap="sm">
            <CircleCheck color={palette.orange[300]} size={size.icon} />
            <Column fill>
              <AppText variant="label" ink="onDeep">
                {promise}
              </AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </DeepCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
  services: { flexGrow: 1, paddingVertical: space.gutter },
  tiltedLeft: { transform: [{ translateY: space.gutter }, { rotate: '-8deg' }] },
  tiltedRight: { transform: [{ translateY: -space.gutter }, { rotate: '8deg' }] },
});
