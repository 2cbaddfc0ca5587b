import type { Routes } from '../../navigation/routeTypes';

export type SettingsParams = {
  Settings: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: {
    path: 'settings',
    needs: 'user',
    load: async () => (await import('./SettingsScreen')).SettingsScreen,
  },
  ChangeEmail: {
    path: 'settings/email',
    needs: 'user',
    modal: true,
    load: async () => (await import('./ChangeEmailScreen')).ChangeEmailScreen,
  },
  ChangePassword: {
    path: 'settings/password',
    needs: 'user',
    modal: true,
    load: async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
  },
  DeleteAccount: {
    path: 'settings/delete-account',
    needs: 'user',
    modal: true,
    load: async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen,
  },
  Privacy: {
    path: 'privacy',
    needs: 'nothing',
    load: async () => (await import('./PrivacyScreen')).PrivacyScreen,
  },
};
