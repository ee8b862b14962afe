import { asDialledLocally, detectNetwork, parsePhone, type Network } from '@shikena/domain/phone';
import { useState } from 'react';
import { useChosenNetworks } from '../stores/chosenNetworks';
import { useContactsOption, type ContactsOption } from './useContactsOption';
import { useHome } from './useHome';

const PREFIX_LENGTH = 4;

export type Recipient = {
  text: string;
  /** The 11 digits, once the text is a whole number. */
  phone: string | null;
  network: Network | null;
  phoneError?: string;
  networkError?: string;
  contacts: ContactsOption;
  type(text: string): void;
  /** Takes a whole number from a list, and closes the list. */
  pick(phone: string): void;
  leaveField(): void;
  chooseNetwork(network: Network): void;
  /** The network that a number would get if it were entered. */
  networkOf(phone: string): Network | null;
  /** The number and network to buy for, or null after showing what is missing. */
  submit(): { phone: string; network: Network } | null;
};

export function useRecipient(): Recipient {
  const recentNumbers = useHome().data?.recentNumbers;
  const chosenNetworks = useChosenNetworks();
  const contacts = useContactsOption();
  const [text, setText] = useState('');
  const [choice, setChoice] = useState<{ network: Network; digits: string }>();
  const [checked, setChecked] = useState(false);

  const parsed = parsePhone(text);
  const phone = parsed.ok ? parsed.value : null;
  const digits = asDialledLocally(text);

  function networkOf(number: string): Network | null {
    const lastUsed = recentNumbers?.find((recent) => recent.phone === number)?.network;
    return (parsePhone(number).ok ? chosenNetworks[number] : undefined) ?? lastUsed ?? detectNetwork(number);
  }

  function type(typed: string): void {
    const whole = parsePhone(typed);
    setText(whole.ok ? whole.value : typed);
    setChecked(false);
  }

  // A choice made for another number lapses, and one made before the prefix was typed gives way to the prefix.
  const standing = choice && digits.startsWith(choice.digits) ? choice : undefined;
  const network =
    standing && standing.digits.length >= PREFIX_LENGTH
      ? standing.network
      : (networkOf(digits) ?? standing?.network ?? null);

  return {
    text,
    phone,
    network,
    phoneError: checked && !parsed.ok ? parsed.message : undefined,
    networkError: phone && !network ? 'We do not know this prefix. Pick the network.' : undefined,
    networkOf,
    contacts,
    type,
    pick(picked) {
      type(picked);
      contacts.close();
    },
    leaveField: () => setChecked(checked || text !== ''),
    chooseNetwork: (chosen) => setChoice({ network: chosen, digits }),
    submit() {
      setChecked(true);
      if (!phone || !network) return null;
      if (network !== networkOf(phone)) useChosenNetworks.setState({ [phone]: network });
      return { phone, network };
    },
  };
}
