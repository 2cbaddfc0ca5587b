export const premium = {
  errors: {
    premium_required: 'Das gehört zu Evenhouse Premium.',
    purchases_unavailable: 'Käufe sind hier nicht möglich.',
    receipt_rejected: 'Der Store hat diesen Kauf nicht bestätigt.',
    receipt_unchecked:
      'Der Store war nicht erreichbar, um den Kauf zu bestätigen. Tippe gleich auf „Käufe wiederherstellen“.',
    purchase_expired: 'Dieses Abo ist abgelaufen.',
    purchase_taken: 'Dieser Kauf gehört zu einem anderen Evenhouse-Konto.',
    invalid_link: 'Gib einen Link ein, der mit http:// oder https:// beginnt.',
    body_or_link_required: 'Der Eintrag braucht einen Text oder einen Link.',
  },
};
