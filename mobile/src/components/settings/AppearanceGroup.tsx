import { LANGUAGES, type Language } from '@evenhouse/core/locales/languages';
import type { ReactElement } from 'react';
import { saveProfile } from '../../api/meApi';
import { chooseLanguage, currentLanguage, t } from '../../locales';
import { usePreferences, type LanguageChoice } from '../../stores/preferences';
import { Group } from '../ui/Group';
import { OptionPicker } from '../ui/OptionPicker';
import { Segmented } from '../ui/Segmented';
import { toastError } from '../ui/toast';

const THEMES = ['system', 'light', 'dark'] as const;

// Never translated, so that anyone can find their own from any other.
const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  tr: 'Türkçe',
};

async function changeLanguage(choice: LanguageChoice): Promise<void> {
  await chooseLanguage(choice);
  await saveProfile({ language: currentLanguage() });
}

export function AppearanceGroup(): ReactElement {
  const { theme, setTheme, language } = usePreferences();
  return (
    <Group form label={t('settings.appearance')}>
      <Segmented
        label={t('settings.theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <OptionPicker<LanguageChoice>
        label={t('settings.language.label')}
        options={[
          { value: 'system', label: t('settings.language.system') },
          ...LANGUAGES.map((value) => ({ value, label: OWN_NAMES[value] })),
        ]}
        value={language}
        onChange={(choice) => changeLanguage(choice).catch(toastError)}
      />
    </Group>
  );
}
