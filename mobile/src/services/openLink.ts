import { openBrowserAsync } from 'expo-web-browser';
import { toastError } from '../components/ui/toast';

/** Opens an http or https link: in a browser inside the app on a phone, in a window on the web. */
export function openLink(url: string): void {
  // Without `noopener` the page could steer the app's own tab elsewhere.
  openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(toastError);
}
