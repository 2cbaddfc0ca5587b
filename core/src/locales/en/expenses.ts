export const expenses = {
  errors: {
    amount_empty: 'Enter an amount.',
    amount_unreadable: 'Use only digits and a decimal mark, like 12.50.',
    amount_negative: 'Enter the amount without a minus sign.',
    amount_zero: 'The amount must be more than zero.',
    amount_too_many_decimals: 'That is too many decimals for this currency.',
    amount_too_large: 'That amount is too large.',
    split_nobody: 'Choose at least one person to share this.',
    split_unknown_member: 'Someone in this split is not in the house.',
    split_repeated_member: 'Someone is in this split twice.',
    split_bad_share: 'Give everyone in the split an amount.',
    split_bad_weight: 'Shares are whole numbers from 1 to 10,000.',
    split_sum_mismatch: 'The shares must add up to the amount.',
    expense_names_former_member: 'This names someone who is no longer in the house.',
    expense_not_yours: 'Only the person who paid, or an admin, can change this expense.',
    expense_is_deleted: 'This expense has been deleted. Restore it to edit it.',
    expense_currency_changed:
      'This was entered in %{entered}, but the house now uses %{current}. Check the amount and save it again.',
    expense_bill_unpaid:
      'The bill behind this expense is no longer paid. Mark it paid to split it again.',
    expense_bill_split_again: 'The bill behind this expense has been split again since.',
  },
  notices: {
    expense_added: {
      title: '%{actor} added “%{title}”',
      body: 'Your share of %{amount} is %{share}.',
    },
    expense_changed: {
      title: '%{actor} changed “%{title}”',
      body: 'Your share of %{amount} is %{share}.',
    },
    expense_deleted: {
      title: '%{actor} deleted “%{title}”',
      body: 'Its %{amount} no longer counts.',
    },
    expense_restored: {
      title: '%{actor} restored “%{title}”',
      body: 'Your share of %{amount} is %{share}.',
    },
    refund_added: {
      title: '%{actor} added the refund “%{title}”',
      body: 'You get %{share} of %{amount} back.',
    },
  },
};
