import { SOCIAL_RETURN_PATH } from '@evenhouse/core/contracts/socialSignIn';
import type { Routes } from '../../navigation/routeTypes';

export type AuthParams = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  PasswordReset: { email?: string } | undefined;
  ProviderReturn: undefined;
};

export const authRoutes: Routes<AuthParams> = {
  SignIn: {
    path: 'sign-in',
    needs: 'signedOut',
    load: async () => (await import('./SignInScreen')).SignInScreen,
  },
  SignUp: {
    path: 'sign-up',
    needs: 'signedOut',
    load: async () => (await import('./SignUpScreen')).SignUpScreen,
  },
  PasswordReset: {
    path: 'reset-password',
    needs: 'signedOut',
    load: async () => (await import('./PasswordResetScreen')).PasswordResetScreen,
  },
  ProviderReturn: {
    path: SOCIAL_RETURN_PATH,
    needs: 'signedOut',
    load: async () => (await import('./ProviderReturnScreen')).ProviderReturnScreen,
  },
};
