import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { GradientBadge } from '../Common/IconBadge';
import { Row } from '../Common/Layout';
import { useGridCell } from '../Common/useGridCell';
import { SERVICE_LOOKS, type ServiceLook } from '../Services/serviceLooks';

type Tile = { label: string; look: ServiceLook; open: () => void };

export function ServiceTiles({ disabled }: { disabled: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const cell = useGridCell(3);
  const tiles: Tile[] = [
    { label: 'Airtime', look: SERVICE_LOOKS.airtime, open: () => navigate('Airtime') },
    { label: 'Data', look: SERVICE_LOOKS.data, open: () => navigate('Data') },
    { label: 'TV', look: SERVICE_LOOKS.tv, open: () => navigate('Tv') },
    { label: 'Electricity', look: SERVICE_LOOKS.electricity, open: () => navigate('Electricity') },
    { label: 'Exam PINs', look: SERVICE_LOOKS.exam, open: () => navigate('ExamPins') },
    { label: 'Support', look: SERVICE_LOOKS.support, open: () => navigate('Tabs', { screen: 'Support' }) },
  ];
  return (
    <Row wrap gap="sm">
      {tiles.map(({ label, look, open }) => (
        <TappableCard key={label} disabled={disabled} onPress={open} style={[cell, styles.tile]}>
          <GradientBadge {...look} scale="medium" />
          <AppText variant="label">{label}</AppText>
        </TappableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
