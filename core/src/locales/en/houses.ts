export const houses = {
  errors: {
    unknown_currency: 'Choose a currency from the list.',
    unknown_time_zone: 'Choose a time zone from the list.',
    currency_in_use:
      'The currency cannot change once the house has an expense, a payment or a bill.',
    too_many_houses: 'You can be in at most %{limit} houses. Leave one first.',
    house_name_mismatch: 'That is not the name of this house.',
    house_full: 'This house is full. It can have at most %{limit} members.',
    invite_unknown: 'That code is not valid. Check it, or ask for a new one.',
    code_expired: 'code expired, ask for a new one',
    invite_needs_renewal: 'This invite has expired. Make a new one first.',
    invalid_phone: 'Enter a number with its country code, like +49 151 2345678.',
    sms_not_offered: 'This server cannot send an SMS. Use e-mail or the link.',
    sms_unavailable: 'The SMS could not be sent. Check the number and try again.',
    leave_while_owing: 'You still owe %{amount}. Settle up before you leave.',
    leave_while_owed: 'You are still owed %{amount}. Settle up, or forgive it, before you leave.',
    last_account: 'You are the last member with an account, so leaving means deleting the house.',
    last_admin: 'A house needs an admin. Make someone else one first.',
    remove_self: 'To remove yourself, leave the house.',
    admin_needs_account: 'Only someone with an account can be an admin.',
    member_has_account: 'That member has an account of their own.',
  },
  mail: {
    invite: {
      subject: '%{sender} invited you to %{house} on Evenhouse',
      house:
        '%{sender} invited you to join %{house} on Evenhouse, where housemates share expenses, chores and bills.\n\nOpen this link:\n%{link}\n\nOr choose "Join with code" in the app and enter %{code}.\n\nThe invite works until %{date}.',
      personal:
        '%{sender} has kept a place for you in %{house} on Evenhouse, where housemates share expenses, chores and bills.\n\nOpen this link to take it, with its history and balance:\n%{link}\n\nThe link is for you alone. It works once, until %{date}.',
      sms: '%{sender} invited you to %{house} on Evenhouse: %{link}',
    },
  },
};
