/** Exists only in the local database that `npm start` makes. */
export const SAMPLE_CUSTOMER = {
  fullName: 'Adaeze Okafor',
  email: 'adaeze@shikena.test',
  phone: '08031234567',
  password: 'jollof-and-plantain',
  pin: '2580',
} as const;
