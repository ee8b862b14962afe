import { koboPerGb, sizeText, type DataPlan } from '@shikena/domain/dataPlans';
import { formatNairaShort } from '@shikena/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { counted } from '../../wording/counted';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { Column, Row } from '../Common/Layout';
import { Tag } from '../Common/Tag';

const RESTRICTIONS = { night: 'Night only', social: 'Social apps only', router: 'Routers only' } as const;

type Props = { plan: DataPlan; bestValue: boolean; onPress: () => void };

export function PlanRow({ plan, bestValue, onPress }: Props): ReactNode {
  const perGb = koboPerGb(plan);
  return (
    <TappableCard onPress={onPress} style={styles.plan}>
      <Row>
        <Column fill gap="hair">
          <Row wrap gap="sm">
            <AppText variant="large">{plan.sizeMb ? sizeText(plan.sizeMb) : plan.name}</AppText>
            {bestValue && <Tag tone="brand" label="Best value" />}
            {plan.restriction && <Tag tone="warning" label={RESTRICTIONS[plan.restriction]} />}
          </Row>
          <AppText variant="caption" ink="muted">
            {[plan.validityDays && counted(plan.validityDays, 'day'), plan.sizeMb && plan.name]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </Column>
        <Column gap="hair" style={styles.price}>
          <AppText variant="large" ink="brand" figures>
            {formatNairaShort(plan.priceKobo)}
          </AppText>
          {perGb !== null && (
            <AppText variant="caption" ink="muted" figures>
              {formatNairaShort(perGb)}/GB
            </AppText>
          )}
        </Column>
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  plan: { paddingVertical: space.md, paddingHorizontal: space.gutter },
  price: { alignItems: 'flex-end' },
});
