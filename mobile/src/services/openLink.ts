import { toastError } from '../components/ui/toast';

/** Opens an http or https link: in a browser inside the app on a phone, in a window on the web. */
export function openLink(url: string): void {
  import('expo-web-browser')
    // Without `noopener` the page could steer the app's own tab elsewhere.
    .then((browser) => browser.openBrowserAsync(url, { windowFeatures: { noopener: true } }))
    .catch(toastError);
}
