export const todos = { errors: {}, notices: {}, mail: {} };
