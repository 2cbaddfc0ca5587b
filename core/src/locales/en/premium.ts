export const premium = { errors: {}, notices: {}, mail: {} };
