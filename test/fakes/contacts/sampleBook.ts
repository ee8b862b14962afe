export type BookEntry = { name: string | null; numbers: { label?: string; number: string }[] };

/** A number is labelled `mobile` unless it is given as `[label, number]`. */
export function entry(name: string | null, ...numbers: (string | [string | undefined, string])[]): BookEntry {
  const labelled = numbers.map((number) => (typeof number === 'string' ? (['mobile', number] as const) : number));
  return { name, numbers: labelled.map(([label, number]) => ({ label, number })) };
}

/** Made up, and as untidy as a real one. */
export const SAMPLE_BOOK: BookEntry[] = [
  entry('Adaeze Okonkwo', '+234 803 555 0142', ['other', '08035550142']),
  entry('Abdul-Rahman Bello', '0802 555 0177', ['work', '0805-555-0178'], ['home', '01 555 0179']),
  entry('Aunty Bisi London', '+44 7700 900123'),
  entry('Balance check', [undefined, '*310#']),
  entry('Barrister Oluwadamilare Akinwande-Fashola (landlord, Surulere flat)', '2348095550133'),
  entry('Chukwuemeka Nwosu', '+234 (0) 806 555 0121', ['workMobile', '0905 555 0122']),
  // The SIM's copy, with its name cut short.
  entry('Chukwuemeka Nw', '08065550121'),
  entry('Clinic front desk', ['work', '0201 555 0110']),
  entry('Ɗanjuma Ƙasimu', '\u202d0701 555 0163\u202c'),
  entry('Email Only Esther'),
  entry('emeka mechanic', ['New line', '0917 555 0190']),
  entry('Grace Adeyemi', '0813 555 0155'),
  entry('Mummy ❤️', '+2348135550155'),
  entry('Kolade Martins', '8185550109'),
  entry('Ọlá Ṣàngó', '0805 555 0186'),
  entry("Tunde O'Neil", ['iPhone', '0908 555 0114']),
  entry('🔥 Gas Delivery', '0703 555 0101'),
  entry('ZAINAB TAILOR', '0812 555 0147'),
  entry(null, '0816 555 0199'),
];
