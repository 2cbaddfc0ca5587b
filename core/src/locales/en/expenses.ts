export const expenses = { errors: {}, notices: {}, mail: {} };
