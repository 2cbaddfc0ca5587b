export const premium = {
  errors: {
    premium_required: 'That is part of Evenhouse Premium.',
    purchases_unavailable: 'Purchases are not available here.',
    receipt_rejected: 'The store did not confirm this purchase.',
    receipt_unchecked:
      'The store could not be reached to confirm this purchase. Use “Restore purchases” in a moment.',
    purchase_expired: 'This subscription has ended.',
    purchase_taken: 'This purchase belongs to another Evenhouse account.',
    invalid_link: 'Enter a link that starts with http:// or https://.',
    body_or_link_required: 'Give the item a text or a link.',
  },
};
