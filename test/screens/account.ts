import type { Page } from '@playwright/test';
import { tap, type TourScreen } from '../support/tour';

function fillIn(values: Record<string, string>) {
  return async (page: Page) => {
    for (const [name, value] of Object.entries(values))
      await page.getByRole('textbox', { name }).fill(value);
    await page.keyboard.press('Enter');
  };
}

export const screens: TourScreen[] = [
  { name: 'sign in', as: null, path: '/', shows: 'Continue with Local ID' },
  { name: 'sign up', as: null, path: '/sign-up', shows: 'What your housemates call you.' },
  {
    name: 'code',
    as: null,
    path: '/sign-up',
    reach: fillIn({ Name: 'Lena', 'E-mail': 'lena@example.test', Password: 'a long password' }),
    shows: 'Check your e-mail',
  },
  { name: 'forgot password', as: null, path: '/reset-password', shows: 'Send code' },
  {
    name: 'reset password',
    as: null,
    path: '/reset-password',
    reach: fillIn({ 'E-mail': 'lena@example.test' }),
    shows: 'Save and sign in',
  },
  { name: 'privacy', as: null, path: '/privacy', shows: 'What housemates see' },
  { name: 'settings', as: 'maya', path: '/settings', shows: 'Change password' },
  {
    name: 'profile photo',
    as: 'maya',
    path: '/settings',
    reach: tap('Change profile photo'),
    shows: 'Choose from library',
  },
  {
    name: 'name',
    as: 'maya',
    path: '/settings',
    reach: tap('Change name'),
    shows: 'What your housemates call you.',
  },
  { name: 'change e-mail', as: 'maya', path: '/settings/email', shows: 'New e-mail' },
  { name: 'change password', as: 'maya', path: '/settings/password', shows: 'New password' },
  { name: 'delete', as: 'maya', path: '/settings/delete-account', shows: 'Your houses' },
  { name: 'language', as: 'maya', path: '/settings', reach: tap('Language'), shows: 'Deutsch' },
];
