import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { supportEmail } from '../../api/settings';
import { writeEmailTo } from '../../device/mailApp';
import { AppText } from '../Common/AppText';
import { copyAndSay } from '../Common/CopyableValue';
import { Tappable } from '../Common/Tappable';

function writeToSupport(): void {
  writeEmailTo(supportEmail).catch(() => copyAndSay(supportEmail, 'Address'));
}

/** The way to a person for someone who cannot get in. It sits at the foot of its screen. */
export function SupportAddress(): ReactNode {
  if (!supportEmail) return null;
  return (
    <Tappable role="link" onPress={writeToSupport} style={styles.foot}>
      <AppText variant="caption" ink="muted" centred>
        Locked out, or lost your phone? Write to
      </AppText>
      <AppText variant="label" ink="brand" centred>
        {supportEmail}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ foot: { marginTop: 'auto' } });
