import type { User } from '@evenhouse/core/contracts/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secretStorage } from '../services/secretStorage';
import { useCurrentHouse } from './currentHouse';
import { cacheKey, houseKey, SESSION_KEY, userPrefix } from './storageKeys';

interface SignedIn {
  token: string;
  user: User;
}

interface Session {
  token: string | null;
  user: User | null;
  restore: () => Promise<void>;
  signIn: (session: SignedIn) => Promise<void>;
  setUser: (user: User) => void;
  /** Forgets the user's cache and unsent items too. */
  signOut: () => Promise<void>;
  /** The server no longer takes this token. Unsent items wait for the user's return. */
  expire: (token: string | null) => Promise<void>;
}

export const useSession = create<Session>((set, get) => {
  function become(session: SignedIn | null, houseId: string | null = null): void {
    const userId = session?.user.id ?? null;
    if (userId !== useCurrentHouse.getState().userId) useCurrentHouse.setState({ userId, houseId });
    set({ token: null, user: null, ...session });
  }

  async function end(keyPrefixOf: (userId: string) => string): Promise<void> {
    const { user } = get();
    if (!user) return;
    become(null);
    await secretStorage.removeItem(SESSION_KEY);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefixOf(user.id))));
  }

  return {
    token: null,
    user: null,
    restore: async () => {
      // A keychain restored from another phone's backup cannot be read; signing in again mends it.
      const stored = await secretStorage.getItem(SESSION_KEY).catch(() => null);
      const session = JSON.parse(stored ?? 'null') as SignedIn | null;
      become(session, (session && (await AsyncStorage.getItem(houseKey(session.user.id)))) || null);
    },
    signIn: async ({ token, user }) => {
      await secretStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }));
      become({ token, user });
    },
    setUser: (user) => {
      const { token, user: before } = get();
      if (user.id !== before?.id || JSON.stringify(user) === JSON.stringify(before)) return;
      set({ user });
      // The stored copy only bridges the next start, which fetches the user again.
      secretStorage.setItem(SESSION_KEY, JSON.stringify({ token, user })).catch(() => undefined);
    },
    signOut: () => end(userPrefix),
    expire: async (token) => {
      if (token === get().token) await end(cacheKey);
    },
  };
});
