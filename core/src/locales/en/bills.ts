export const bills = { errors: {}, notices: {}, mail: {} };
