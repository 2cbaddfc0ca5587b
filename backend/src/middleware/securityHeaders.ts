import type { RequestHandler } from 'express';
import helmet from 'helmet';

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      // Photos are fetched with the session's token and shown as blobs; editors link to pictures.
      imgSrc: ["'self'", 'blob:', 'data:', 'https:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // It would break a server that is reached over plain HTTP on a home network.
      upgradeInsecureRequests: null,
    },
  },
  // The social sign-in window reports back to its opener.
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});
