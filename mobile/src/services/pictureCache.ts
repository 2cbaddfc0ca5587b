/** For when the user may no longer see a house's photos. A failure must not stop a sign-out. */
export function forgetPictures(): void {
  import('expo-image')
    .then(({ Image }) => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]))
    .catch(() => undefined);
}
