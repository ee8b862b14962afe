import { useNavigation } from '@react-navigation/native';
import type { NameChange } from '@shikena/domain/decoders';
import { useState, type ReactNode } from 'react';
import { nameChangeText } from '../../wording/decoders';
import { Button } from '../Common/Button';
import { Callout } from '../Common/Callout';

/** Holds back the payment until a saved decoder's new name has been accepted, whichever way led to Confirm. */
export function NameQuestion({ change, children }: { change: NameChange | null; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [accepted, setAccepted] = useState(false);
  if (!change || accepted) return children;
  return (
    <>
      <Callout tone="warning" title="The name has changed" message={nameChangeText(change)} />
      <Button label="Yes, it is the right decoder" onPress={() => setAccepted(true)} />
      <Button look="outline" label="Go back" onPress={navigation.goBack} />
    </>
  );
}
