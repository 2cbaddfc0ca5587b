import type { Language } from '@evenhouse/core/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';
export type LanguageChoice = 'system' | Language;

interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
  setTheme: (theme: ThemeChoice) => void;
}

/** Choices that belong to this device. `chooseLanguage` in locales/ changes the language. */
export const usePreferences = create<Preferences>()(
  persist((set) => ({ theme: 'system', language: 'system', setTheme: (theme) => set({ theme }) }), {
    name: 'evenhouse.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // The app reads them before its first screen.
    skipHydration: true,
  }),
);
