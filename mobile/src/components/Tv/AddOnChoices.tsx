import type { Bouquet, TvPackage } from '@shikena/domain/bouquets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { addOnsText, surchargeText } from '../../wording/bouquets';
import { AppText } from '../Common/AppText';
import { Tappable } from '../Common/Tappable';

type Props = { bouquet: Bouquet; chosen: TvPackage; onChoose: (offered: TvPackage) => void };

export function AddOnChoices({ bouquet, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Add-ons">
      {bouquet.packages.map((offered) => (
        <Tappable
          key={offered.code}
          role="radio"
          aria-checked={offered === chosen}
          onPress={() => onChoose(offered)}
          style={[styles.choice, offered === chosen && styles.chosen]}
        >
          <View style={[styles.ring, offered === chosen && styles.chosenRing]} />
          <AppText variant={offered === chosen ? 'strong' : 'body'} style={styles.addOns}>
            {addOnsText(offered)}
          </AppText>
          <AppText ink="muted" figures tight>
            {surchargeText(offered, bouquet)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.wash.brand },
  ring: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.inputEdge,
  },
  chosenRing: { borderWidth: 6, borderColor: colours.action },
  addOns: { flex: 1 },
}));
