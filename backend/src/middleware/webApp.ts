import { extname } from 'node:path';
import { Router } from 'express';
import staticCompressed from 'express-static-gzip';

// Expo puts a hash of the content into these files' names.
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app, and its page for any address that is one of its screens. */
export function serveWebApp(dir: string): Router {
  return Router()
    .get('/{*screen}', (req, _res, next) => {
      if (!extname(req.path)) req.url = '/index.html';
      next();
    })
    .use(
      staticCompressed(dir, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          setHeaders: (res, path) =>
            res.setHeader(
              'Cache-Control',
              HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
            ),
        },
      }),
    );
}
