export const SAMPLE_PASSWORD = 'linden-flat';

/** In joining order. */
export const HOUSEMATES = {
  maya: { name: 'Maya', email: 'maya@example.test', about: 'admin, premium' },
  jonas: { name: 'Jonas', email: 'jonas@example.test', about: 'member' },
  priya: { name: 'Priya', email: 'priya@example.test', about: 'member' },
  tom: { name: 'Tom', email: 'tom@example.test', about: 'member' },
  elif: { name: 'Elif', email: 'elif@example.test', about: 'member' },
};

export const NEWCOMER = { name: 'Noor', email: 'noor@example.test', about: 'no house yet' };
