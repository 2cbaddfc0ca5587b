export const houses = {
  errors: {
    unknown_currency: 'Choisis une devise dans la liste.',
    unknown_time_zone: 'Choisis un fuseau horaire dans la liste.',
    currency_in_use:
      'La devise ne peut plus changer dès que la coloc a une dépense, un paiement ou une facture.',
    too_many_houses:
      'Tu peux faire partie de %{limit} colocations au maximum. Quittes-en une d’abord.',
    house_name_mismatch: 'Ce n’est pas le nom de cette coloc.',
    house_full: 'Cette coloc est complète. Elle peut compter %{limit} membres au maximum.',
    invite_unknown: 'Ce code n’est pas valide. Vérifie-le ou demandes-en un nouveau.',
    code_expired: 'Code expiré, demandes-en un nouveau.',
    invite_needs_renewal: 'Cette invitation a expiré. Crées-en d’abord une nouvelle.',
    invalid_phone: 'Saisis un numéro avec l’indicatif du pays, comme +33 6 12 34 56 78.',
    sms_not_offered: 'Ce serveur ne peut pas envoyer de SMS. Utilise l’e-mail ou le lien.',
    sms_unavailable: 'Impossible d’envoyer le SMS. Vérifie le numéro et réessaie.',
    leave_while_owing: 'Tu dois encore %{amount}. Rembourse cette somme avant de partir.',
    leave_while_owed:
      'On te doit encore %{amount}. Fais-toi rembourser ou efface la dette avant de partir.',
    last_account:
      'Tu es le dernier membre à avoir un compte : partir revient donc à supprimer la coloc.',
    last_admin: 'Une coloc a besoin d’un admin. Nomme d’abord quelqu’un d’autre.',
    remove_self: 'Pour te retirer toi-même, quitte la coloc.',
    admin_needs_account: 'Il faut avoir un compte pour être admin.',
    member_has_account: 'Ce membre a son propre compte.',
  },
  mail: {
    invite: {
      subject: '%{sender} t’invite à rejoindre %{house} sur Evenhouse',
      house:
        '%{sender} t’invite à rejoindre %{house} sur Evenhouse, l’appli pour partager dépenses, corvées et factures entre colocs.\n\nOuvre ce lien :\n%{link}\n\nOu choisis « Rejoindre avec un code » dans l’appli et saisis %{code}.\n\nL’invitation est valable jusqu’au %{date}.',
      personal:
        '%{sender} t’a gardé une place dans %{house} sur Evenhouse, l’appli pour partager dépenses, corvées et factures entre colocs.\n\nOuvre ce lien pour la prendre, avec son historique et son solde :\n%{link}\n\nCe lien t’est réservé. Il est valable une seule fois, jusqu’au %{date}.',
      sms: '%{sender} te propose de rejoindre %{house} sur Evenhouse : %{link}',
    },
  },
};
