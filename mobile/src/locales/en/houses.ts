export const houses = {};
