/** The largest amount of one expense, bill or payment, in minor units. */
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

/** The largest weight of one person in a split by shares. The smallest is 1. */
export const MAX_WEIGHT = 10_000;
