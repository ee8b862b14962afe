import type { Decoder } from '@shikena/domain/decoders';
import { decoderRequest } from '@shikena/domain/verification';
import type { ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useVerification } from '../../hooks/useVerification';
import { Callout } from '../Common/Callout';
import { VerifyFailure } from '../Verify/VerifyFailure';
import { PayActions } from './PayActions';

/** Verifies a saved decoder by itself, and only then offers to pay for it. */
export function SavedDecoderActions({ decoder }: { decoder: Decoder }): ReactNode {
  const online = useOnline();
  const { found, failure, retry } = useVerification(decoderRequest(decoder));
  if (!online) return <Callout tone="muted" message="You can renew as soon as you are back online." />;
  if (found) return <PayActions decoder={decoder} verification={found} />;
  if (failure) return <VerifyFailure failure={failure} onRetry={retry} />;
  return <Callout busy tone="muted" message={`Checking with ${decoder.providerName}`} />;
}
