// Part of the service worker: hands a tapped notice to the app, or opens the app at its inbox.
addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([app]) => {
      if (!app) return self.clients.openWindow('/inbox');
      app.postMessage({ tapped: event.notification.data });
      return app.focus();
    }),
  );
});
