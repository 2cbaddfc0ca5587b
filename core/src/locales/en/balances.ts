export const balances = {
  errors: {
    settlement_to_self: 'Choose two different people.',
    settlement_not_yours: 'Only the sender, the receiver or an admin can do that.',
    already_recorded: 'This payment is already recorded.',
    balances_changed: 'The balances have changed, and this transfer is no longer suggested.',
    forgive_not_yours: 'Only the person who is owed can forgive a debt.',
    forgive_too_much: 'That is more than is owed.',
    nudge_not_owed: 'They have no transfer to make to you.',
    nudge_no_account: 'They cannot be reached in the app.',
    nudge_already_sent: 'You have already reminded them today.',
    iban_invalid: 'This is not a valid IBAN. Check it for a typo.',
  },
  notices: {
    settlement_recorded: {
      title: '%{actor} recorded a payment',
      body: '%{from} paid %{to} %{amount}.',
    },
    settlement_forgiven: {
      title: 'A debt was forgiven',
      body: '%{to} let go of %{amount} that %{from} owed.',
    },
    settlement_undone: {
      title: '%{actor} undid a payment',
      body: '%{amount} from %{from} to %{to} no longer counts.',
    },
    nudge: {
      title: 'A reminder from %{actor}',
      body: 'Please send the %{amount} when you get a moment.',
    },
  },
};
