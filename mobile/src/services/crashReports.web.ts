/** Crashlytics has no web version, so the error goes to the browser as any uncaught one does. */
export function reportCrash(error: Error): void {
  window.reportError(error);
}
