import { decodersToRenew, type SavedDecoder } from '@shikena/domain/decoders';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRenewal } from '../../hooks/useRenewal';
import { decoderTitle, renewLabel } from '../../wording/decoders';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Section } from '../Common/Section';
import { DecoderSummary } from '../Tv/DecoderSummary';
import { VerifyFailure } from '../Verify/VerifyFailure';

function DueCard({ decoder, disabled }: { decoder: SavedDecoder; disabled: boolean }): ReactNode {
  const renewal = useRenewal(decoder);
  const label = renewLabel(decoder.renewalKobo);
  return (
    <Card>
      <DecoderSummary decoder={decoder} />
      <VerifyFailure failure={renewal.error} />
      <Button
        label={label}
        spokenAs={`${label}: ${decoderTitle(decoder)}`}
        busy={renewal.isPending}
        disabled={disabled}
        onPress={renewal.mutate}
      />
    </Card>
  );
}

export function DueDecoders({ decoders, disabled }: { decoders: SavedDecoder[]; disabled: boolean }): ReactNode {
  const due = decodersToRenew(decoders, useNow(60_000));
  if (due.length === 0) return null;
  return (
    <Section title="Time to renew">
      {due.map((decoder) => (
        <DueCard key={decoder.id} decoder={decoder} disabled={disabled} />
      ))}
    </Section>
  );
}
