import { accept, refuse, type Parsed } from './parsed.ts';
import { ungrouped } from './typedText.ts';

export const NETWORKS = ['mtn', 'airtel', 'glo', '9mobile'] as const;
export type Network = (typeof NETWORKS)[number];

export const NETWORK_NAMES: Record<Network, string> = {
  mtn: 'MTN',
  airtel: 'Airtel',
  glo: 'Glo',
  '9mobile': '9mobile',
};

const PHONE_LENGTH = 11;

const PREFIXES: Record<Network, string> = {
  mtn: '0803 0806 0703 0706 0813 0816 0810 0814 0903 0906 0913 0916 0704 0707 07025 07026',
  airtel: '0802 0808 0708 0701 0812 0902 0907 0901 0912 0904 0911',
  glo: '0805 0807 0705 0815 0811 0905 0915',
  '9mobile': '0809 0817 0818 0908 0909',
};

const NETWORK_BY_PREFIX = new Map<string, Network>(
  NETWORKS.flatMap((network) => PREFIXES[network].split(' ').map((prefix) => [prefix, network] as const)),
);

/** A whole or half-typed number as it is dialled inside Nigeria. A foreign one keeps its `+`. */
export function asDialledLocally(text: string): string {
  return ungrouped(text)
    .replace(/^tel:|[().]/gi, '')
    .replace(/^00/, '+')
    .replace(/^\+?2340?/, '0')
    .replace(/^(?=[789])/, '0');
}

/** The 11 digits of a Nigerian mobile number, however it was spelled. Never cuts or pads to fit. */
export function parsePhone(text: string): Parsed<string> {
  const phone = asDialledLocally(text);
  if (phone === '') return refuse('Enter a phone number.');
  if (phone.replace(/\D/g, '').length >= 2 * (PHONE_LENGTH - 1)) return refuse('Enter only one number.');
  if (!/^\+?\d*$/.test(phone)) return refuse('A phone number has only digits.');
  if (phone.startsWith('+')) return refuse('This is not a Nigerian number.');
  // Mobile numbers start 070, 071, 080, 081, 090 or 091; the rest are landlines and short codes.
  if (!/^0([789]([01]|$)|$)/.test(phone)) return refuse('This is not a mobile number.');
  if (phone.length < PHONE_LENGTH) return refuse(`This number is too short. It needs ${PHONE_LENGTH} digits.`);
  if (phone.length > PHONE_LENGTH) return refuse(`This number is too long. It needs ${PHONE_LENGTH} digits.`);
  return accept(phone);
}

/** The network that issued a number, known from its fourth or fifth digit. A ported number may have moved. */
export function detectNetwork(phone: string): Network | null {
  const digits = asDialledLocally(phone);
  return NETWORK_BY_PREFIX.get(digits.slice(0, 5)) ?? NETWORK_BY_PREFIX.get(digits.slice(0, 4)) ?? null;
}

/** `0803 123 4567`, the grouping in which people check a number. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{4})(\d{3})(\d{4})$/, '$1 $2 $3');
}
