import { usableNumbers, type ContactNumber, type Person } from '@shikena/domain/contact';
import { memo, useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Recipient } from '../../hooks/useRecipient';
import { size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { numberText } from '../../wording/contacts';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Initial } from '../Common/Initial';
import { Column, Row } from '../Common/Layout';
import { Tappable } from '../Common/Tappable';
import { NumberLine } from './NumberLine';

type Props = { person: Person; recipient: Recipient };

/** One usable number is picked in one tap. With several, the row opens to ask which. */
export const PersonRow = memo(function PersonRow({ person, recipient }: Props): ReactNode {
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const usable = usableNumbers(person);
  const [first, second] = usable;
  const standIn = person.name === '' ? person.numbers[0] : undefined;

  function lineOf(number: ContactNumber): ComponentProps<typeof NumberLine> {
    return { number, ownerName: person.name, network: recipient.networkOf(number.phone) };
  }

  function toggleQuestion(): void {
    Keyboard.dismiss();
    setAsking(!asking);
  }

  const summary = (
    <Row style={styles.summary}>
      <Initial name={person.name || '#'} tone={first ? 'brand' : 'muted'} />
      <Column fill gap="hair">
        <AppText variant="strong" ink={first ? 'plain' : 'muted'}>
          {standIn ? numberText(standIn) : person.name}
        </AppText>
        {asking ? (
          <AppText variant="label" ink="brand" aria-live="polite">
            Which number?
          </AppText>
        ) : (
          person.numbers.map((number) => (
            <NumberLine key={number.phone} {...lineOf(number)} labelOnly={number === standIn} />
          ))
        )}
      </Column>
    </Row>
  );

  return (
    <Card style={[styles.card, asking && styles.asking]}>
      {first ? (
        <Tappable
          aria-expanded={second && asking}
          onPress={second ? toggleQuestion : () => recipient.pick(first.phone)}
        >
          {summary}
        </Tappable>
      ) : (
        <View accessible>{summary}</View>
      )}
      {asking &&
        usable.map((number) => (
          <Tappable key={number.phone} onPress={() => recipient.pick(number.phone)} style={styles.answer}>
            <NumberLine {...lineOf(number)} prominent />
          </Tappable>
        ))}
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { gap: 0, padding: 0 },
  asking: { borderColor: colours.ink.brand },
  summary: { alignItems: 'flex-start', padding: space.md },
  answer: { minHeight: size.control, padding: space.md, borderTopColor: colours.edge, borderTopWidth: 1 },
}));
