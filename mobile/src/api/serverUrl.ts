/** The web app is served by its server, so it needs no address. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
