export const bills = {
  errors: {
    bill_limit: 'A house can have up to %{limit} unpaid bills. Pay or delete one first.',
    bill_already_paid: 'Someone has already marked this bill as paid.',
    bill_is_paid: 'This bill is paid. Undo the payment to change it.',
    bill_awaits_payment: 'This bill comes back when the one before it is marked as paid.',
    bill_not_paid: 'Mark this bill as paid before splitting it.',
    bill_not_your_payment: 'Only the person who paid, or an admin, can undo a payment.',
    bill_people_changed: 'Someone has moved in or out since this split was set. Review it first.',
    bill_amount_changed:
      'The amounts in this split do not add up to what was paid. Review it first.',
  },
  notices: {
    bill_due: { title: 'Bill due: %{name}', body: '%{amount} is due on %{date}.' },
    bill_overdue: { title: 'Bill overdue: %{name}', body: '%{amount} was due on %{date}.' },
    bill_paid: { title: 'Bill paid: %{name}', body: '%{payer} paid %{amount}.' },
  },
};
