export const balances = { errors: {}, notices: {}, mail: {} };
