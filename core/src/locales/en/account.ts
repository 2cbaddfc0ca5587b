export const account = { errors: {}, notices: {}, mail: {} };
