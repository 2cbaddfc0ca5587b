/** False where the browser has no share sheet for this, or refuses to open it. */
export async function browserShare(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    // The user saw the sheet and closed it.
    (error: Error) => error.name === 'AbortError',
  );
}
