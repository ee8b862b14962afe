import type { VerifyRequest } from '@shikena/domain/verification';
import type { VerifyReport } from '../../../supabase/functions/_shared/partners/vendorContract.ts';
import type { Decoders } from './decoders.ts';
import { sampleAddress, sampleName } from './sampleCustomers.ts';
import { decoderCase, meterCase, profileCase } from './specialNumbers.ts';

const CASE_READERS = { tv: decoderCase, electricity: meterCase, exam: profileCase };
const HIGHER_MINIMUM_KOBO = 5_000_00;

export function lookUpNumber({ category, provider, number }: VerifyRequest, decoders: Decoders): VerifyReport {
  const specialCase = CASE_READERS[category](number);
  if (specialCase === 'unknown') return { status: 'not_found' };
  if (specialCase === 'providerDown') return { status: 'unavailable' };

  switch (category) {
    case 'tv': {
      const { status, ...details } = decoders.find(provider, number);
      return { status: 'found', accountStatus: status, ...details };
    }
    case 'electricity':
      return {
        status: 'found',
        customerName: sampleName(number),
        address: sampleAddress(number),
        minimumKobo: specialCase === 'higherMinimum' ? HIGHER_MINIMUM_KOBO : undefined,
      };
    case 'exam':
      return { status: 'found', customerName: sampleName(number) };
  }
}
