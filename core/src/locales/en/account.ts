export const account = {
  errors: {
    password_too_long:
      'That password is too long. The limit is 72 characters, or fewer with accents or emoji.',
    wrong_credentials: 'That e-mail and password do not match an account.',
    wrong_password: 'That is not your password.',
    code_incomplete: 'Enter the six digits from the e-mail.',
    wrong_code: 'That code is not right. Check the newest e-mail and try again.',
    code_used_up: 'That code no longer works. Ask for a new one.',
    email_taken: 'That address already has an account.',
    email_unchanged: 'That is already your address.',
    social_refused: 'That sign-in could not be verified. Start again.',
    social_unavailable: '%{provider} cannot be reached. Try again, or use your e-mail.',
    social_without_email: '%{provider} did not share an e-mail address, and Evenhouse needs one.',
  },
  mail: {
    code: {
      subject: '%{code} is your Evenhouse code',
      sign_up: 'Welcome to Evenhouse! Enter this code in the app to create your account:',
      social: 'Enter this code in the app to use %{provider} to sign in to Evenhouse:',
      reset: 'Enter this code in the app to choose a new password:',
      new_email: 'Enter this code in the app to move your account to this address:',
      proof: 'Enter this code in the app to change or delete your account:',
      footer:
        'It works once, for %{minutes} minutes. Never share it. If you did not ask for it, ignore this e-mail.',
    },
    addressTaken: {
      subject: 'You already have an Evenhouse account',
      body: 'Someone, probably you, asked to use this address for an Evenhouse account, but it already has one.\n\nSign in instead, or choose "Forgot password?" in the app. If this was not you, ignore this e-mail: nothing has changed.',
    },
    addressChanged: {
      subject: 'Your Evenhouse account has a new e-mail address',
      body: 'Your Evenhouse account now signs in with %{email}, and no longer with this address.\n\nIf this was not you, open Settings in the app and change your password, which signs out every other device. Then change the address back.',
    },
    addressUnknown: {
      subject: 'This address has no Evenhouse account',
      body: 'Someone, probably you, asked to reset an Evenhouse password, but this address has no account.\n\nTry another address, or create an account in the app. If this was not you, ignore this e-mail.',
    },
  },
};
