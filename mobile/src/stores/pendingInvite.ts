import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'evenhouse.invite';

// Time to sign up, but not so long that the next person on this device joins by accident.
const LIFETIME_MS = 60 * 60_000;

/** Stored, because fetching the mailed code may well close the app or reload its tab. */
export async function keepInviteForSignIn(code: string): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ code, until: Date.now() + LIFETIME_MS }));
}

/** The code that someone accepted while signed out. */
export async function pendingInvite(): Promise<string | null> {
  const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as {
    code: string;
    until: number;
  } | null;
  return stored && stored.until > Date.now() ? stored.code : null;
}

export function forgetPendingInvite(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
