export const settings = {
  title: 'Settings',
  profile: {
    changePhoto: 'Change profile photo',
    changeName: 'Change name',
  },
  account: 'Account',
  paymentDetails: 'Payment details',
  paymentDetailsHint: 'How housemates can pay you',
  premium: 'Evenhouse Premium',
  premiumOn: 'Active',
  premiumOff: 'Statistics, photos and no ads',
  appearance: 'Appearance',
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { label: 'Language', system: 'Same as this device' },
  proof: {
    currentPassword: 'Current password',
    intro:
      'Your account has no password, so we confirm that it is you with a code sent to %{email}.',
    send: 'Mail me a code',
    needed: 'Ask for a code first.',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    note: 'You stay signed in here, and are signed out on every other device.',
    save: 'Save password',
    saved: 'Password saved',
  },
  email: {
    title: 'Change e-mail',
    label: 'New e-mail',
    note: 'You keep signing in with %{email} until you enter the code that we mail to the new address.',
    saved: 'You now sign in with %{email}',
  },
  signOut: {
    here: 'Sign out',
    everywhere: 'Sign out everywhere',
    everywhereHint: 'For a lost phone or a shared computer',
    everywhereTitle: 'Sign out on every device?',
    everywhereMessage: 'This one is signed out too. You can sign in again at any time.',
    unsentTitle: {
      one: '%{count} item has not been sent',
      other: '%{count} items have not been sent',
    },
    unsentMessage:
      'Your housemates cannot see what is unsent, and signing out deletes it from this device.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    removedTitle: 'Removed for good',
    removed:
      'Your name, e-mail, password, profile photo, preferences, notifications, premium and payment details.',
    keptTitle: 'Kept for your housemates',
    kept: 'Your expenses, payments, to-dos and messages stay, under “Former member”.',
    houses: 'Your houses',
    owe: 'You owe %{amount}.',
    owed: 'You are owed %{amount}.',
    balanceStays: 'That stays listed, and can still be settled.',
    settled: 'You are settled up.',
    houseGoes:
      'Nobody else here has an account, so this house and all its history are deleted too.',
    houseLine: '%{house}: %{outcome}',
    subscription:
      'This does not cancel a subscription. Cancel it in the store where you bought it.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    final: 'This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
  privacy: {
    title: 'Privacy',
    hint: 'What is stored, and who sees it',
    intro:
      'Your data lives on the Evenhouse server that this app talks to. It is not end-to-end encrypted, so whoever runs that server can read it.',
    account: {
      title: 'Your account',
      body: 'We store your name, e-mail address, language, notification choices, sessions and premium status, and your password as a hash. If you add them, we also store your profile photo, payment details, a push token, and the id that a sign-in provider has for you.',
    },
    houses: {
      title: 'Your houses',
      body: 'We store what members enter: house details, expenses, payments, chores, away dates, to-dos, bills, messages and photos, with who added or changed them. Deleted expenses stay in the history so that they can be restored.',
    },
    housemates: {
      title: 'What housemates see',
      body: 'Current members see everything in the house, also from before they joined, and your name, profile photo and payment details. They do not see your e-mail address or your other houses.',
    },
    photos: {
      title: 'Photos',
      body: 'Only the photo that you pick leaves your device. Location and camera data are removed before it is stored.',
    },
    device: {
      title: 'On this device',
      body: 'The app keeps your session, recent lists and photos, and anything still unsent, so that it works offline. Signing out removes the session, the lists and the unsent items.',
    },
    others: {
      title: 'Who else receives data',
      body: 'Codes, invitations, reminders and notifications pass through the mail, SMS and push services that the server uses, and purchases through your app store. A sign-in provider learns that you signed in here. If the phone app crashes, it may send the error, the device model and an installation id to Google’s Firebase Crashlytics.',
    },
    tracking: {
      title: 'No tracking',
      body: 'There is no ad network and no analytics, and everyone sees the same ads. To limit guessing, the server counts attempts by IP address, which it stores only as a hash.',
    },
    deletion: {
      title: 'Deleting your account',
      body: 'You can delete your account in Settings. Your account details, notifications and away dates go at once. What you added to a house stays there under “Former member”. Backups keep older data until the server’s operator replaces them.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything that you have saved is safe.',
  },
};
