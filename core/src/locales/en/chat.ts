export const chat = { errors: {}, notices: {}, mail: {} };
