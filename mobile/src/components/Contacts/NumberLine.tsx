import type { ContactNumber } from '@shikena/domain/contact';
import { NETWORK_NAMES, type Network } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { useSavedName } from '../../hooks/useContacts';
import { numberLabelText, numberText } from '../../wording/contacts';
import { AppText } from '../Common/AppText';
import { Column, Row } from '../Common/Layout';
import { ProviderTag } from '../Common/Tag';

type Props = {
  number: ContactNumber;
  ownerName: string;
  network: Network | null;
  /** The number already stands above, in place of a name. */
  labelOnly?: boolean;
  prominent?: boolean;
};

export function NumberLine({ number, ownerName, network, labelOnly, prominent }: Props): ReactNode {
  const otherName = useSavedName(number.phone, ownerName);
  const note = number.unusable?.reason ?? (otherName && `Also saved as ${otherName}`);
  const lead = labelOnly ? '' : `${numberText(number)} · `;
  return (
    <Column gap="hair">
      <Row gap="xs">
        <Column fill>
          <AppText variant="caption" ink="muted">
            {prominent ? (
              <AppText variant="strong" figures>
                {lead}
              </AppText>
            ) : (
              lead
            )}
            {numberLabelText(number)}
          </AppText>
        </Column>
        {network && !number.unusable && <ProviderTag code={network} name={NETWORK_NAMES[network]} />}
      </Row>
      {note && (
        <AppText variant="caption" ink={number.unusable ? 'warning' : 'muted'}>
          {note}
        </AppText>
      )}
    </Column>
  );
}
