import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { houseKey } from './storageKeys';

interface CurrentHouse {
  userId: string | null;
  houseId: string | null;
  select: (houseId: string | null) => void;
}

export const useCurrentHouse = create<CurrentHouse>((set, get) => ({
  userId: null,
  houseId: null,
  select: (houseId) => {
    const { userId } = get();
    if (!userId) return;
    set({ houseId });
    // With a full storage, the next start merely opens another house.
    AsyncStorage.setItem(houseKey(userId), houseId ?? '').catch(() => undefined);
  },
}));
