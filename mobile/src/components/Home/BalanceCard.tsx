import { useNavigation } from '@react-navigation/native';
import { formatNaira } from '@shikena/domain/money';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../stores/preferences';
import { palette, radius, size, space, typeScale } from '../../theme/tokens';
import { AppText } from '../Common/AppText';
import { DeepCard } from '../Common/DeepCard';
import { IconButton } from '../Common/IconButton';
import { Row } from '../Common/Layout';
import { Tappable } from '../Common/Tappable';

type Props = { balanceKobo: number | undefined; canFund: boolean };

export function BalanceCard({ balanceKobo, canFund }: Props): ReactNode {
  const navigation = useNavigation();
  const hidden = usePreferences((preferences) => preferences.balanceHidden);
  return (
    <DeepCard style={styles.card}>
      <Row wrap style={styles.caption}>
        <AppText ink="onDeepMuted">Wallet balance</AppText>
        <IconButton
          icon={hidden ? Eye : EyeOff}
          ink="onDeepMuted"
          label={hidden ? 'Show balance' : 'Hide balance'}
          onPress={() => usePreferences.setState({ balanceHidden: !hidden })}
        />
        <Tappable disabled={!canFund} onPress={() => navigation.navigate('Fund')} style={styles.fund}>
          <Plus color={palette.emerald[950]} size={size.icon} />
          <AppText variant="strong" style={styles.fundText}>
            Fund
          </AppText>
        </Tappable>
      </Row>
      {balanceKobo === undefined ? (
        <View accessible role="img" aria-label="Balance not known yet" style={styles.unknown} />
      ) : (
        <AppText variant="amount" ink="onDeep" figures>
          {hidden ? '₦ • • • •' : formatNaira(balanceKobo)}
        </AppText>
      )}
    </DeepCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md },
  caption: { gap: 0 },
  unknown: {
    width: 150,
    height: typeScale.amount.lineHeight,
    backgroundColor: palette.white,
    borderRadius: radius.small,
    opacity: 0.18,
  },
  fund: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.gutter,
    backgroundColor: palette.white,
    borderRadius: radius.pill,
  },
  fundText: { color: palette.emerald[950] },
});
