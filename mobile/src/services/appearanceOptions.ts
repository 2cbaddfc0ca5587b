import type { Language } from '@evenhouse/core/locales/languages';
import type { ThemeChoice } from '../stores/preferences';
import type { Colors } from '../theme';

export interface AppearanceOptions {
  choice: ThemeChoice;
  colors: Colors;
  language: Language;
}
