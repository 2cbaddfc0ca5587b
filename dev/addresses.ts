const base = Number(process.env.PORT || 4000);

/** Five ports in a row, so that `PORT` moves them all. */
export const ports = {
  api: base,
  app: base + 1,
  inbox: base + 2,
  smtp: base + 3,
  signIn: base + 4,
};

export const LOOPBACK = '127.0.0.1';
