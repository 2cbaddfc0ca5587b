import { openBrowserAsync } from 'expo-web-browser';
import { toastError } from '../components/ui/toast';

/** Opens an http or https link: in a browser inside the app on a phone, in a new tab on the web. */
export function openLink(url: string): void {
  openBrowserAsync(url).catch(toastError);
}
