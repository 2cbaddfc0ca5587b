export const photos = { errors: {}, notices: {}, mail: {} };
