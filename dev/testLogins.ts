/** Exists only in the local database that `npm start` makes. */
export const SAMPLE_CUSTOMER = {
  fullName: 'Adaeze Okafor',
  email: 'adaeze@shikena.test',
  phone: '08031234567',
  password: 'jollof-and-plantain',
  pin: '2580',
} as const;

/** Likewise. An agent is a customer too, so this login also works in the app. */
export const SAMPLE_AGENT = {
  fullName: 'Halima Bello',
  email: 'halima@shikena.test',
  phone: '08021234567',
  password: 'suya-and-zobo',
  pin: '2580',
} as const;
