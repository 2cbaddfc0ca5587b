export const imports = { errors: {}, notices: {}, mail: {} };
