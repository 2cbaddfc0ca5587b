export const houses = { errors: {}, notices: {}, mail: {} };
