export const chores = { errors: {}, notices: {}, mail: {} };
