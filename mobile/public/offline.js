// Starts the service worker that keeps the built web app on the device.
// Browsers offer one only on HTTPS and localhost.
const workers = navigator.serviceWorker;

if (workers) {
  // The worker downloads every screen, which can wait until the first one is up.
  addEventListener('load', () => setTimeout(() => workers.register('/sw.js'), 2000));

  // A new release is fetched in the background and takes over at the next start, never mid-use.
  workers.ready.then((registration) => {
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
    // Offline the check fails, and the next one will do.
    document.addEventListener('visibilitychange', () => registration.update().catch(() => {}));
  });

  // The old release's files are gone by then, so a page that came from it starts again.
  let controller = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (controller) location.reload();
    controller = workers.controller;
  });
}
