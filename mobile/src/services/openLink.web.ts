export function openLink(url: string): void {
  // Without `noopener` the page could steer the app's own tab elsewhere.
  window.open(url, '_blank', 'noopener');
}
