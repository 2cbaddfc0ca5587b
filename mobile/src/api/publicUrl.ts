import { serverUrl } from './serverUrl';

/** The server's full address, for links that leave the app. The web app may know it only as its own. */
export function publicUrl(): string {
  return serverUrl || window.location.origin;
}
