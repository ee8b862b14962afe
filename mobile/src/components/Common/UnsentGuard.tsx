import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a screen is left with words that were never sent. */
export function UnsentGuard({ unsent }: { unsent: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));
  if (!leaving || !unsent) return null;
  return (
    <Sheet title="Leave without sending?" onClose={() => setLeaving(null)}>
      <AppText ink="muted">What you wrote will be lost.</AppText>
      <Button label="Keep writing" onPress={() => setLeaving(null)} />
      <Button look="danger" label="Discard" onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
