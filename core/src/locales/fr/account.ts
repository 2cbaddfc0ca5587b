export const account = {
  errors: {
    password_too_long:
      'Ce mot de passe est trop long. La limite est de 72 caractères, ou moins avec des accents ou des émojis.',
    wrong_credentials: 'Cet e-mail et ce mot de passe ne correspondent à aucun compte.',
    wrong_password: 'Ce n’est pas ton mot de passe.',
    code_incomplete: 'Saisis les six chiffres reçus par e-mail.',
    wrong_code: 'Ce code est incorrect. Vérifie le dernier e-mail et réessaie.',
    code_used_up: 'Ce code n’est plus valable. Demandes-en un nouveau.',
    email_taken: 'Un compte existe déjà avec cette adresse.',
    email_unchanged: 'C’est déjà ton adresse.',
    social_refused: 'Impossible de vérifier cette connexion. Recommence.',
    social_unavailable: '%{provider} ne répond pas. Réessaie ou utilise ton e-mail.',
    social_without_email:
      '%{provider} n’a pas transmis d’adresse e-mail, et Evenhouse en a besoin.',
  },
  mail: {
    code: {
      subject: '%{code} est ton code Evenhouse',
      sign_up: 'Bienvenue sur Evenhouse ! Saisis ce code dans l’appli pour créer ton compte :',
      social: 'Saisis ce code dans l’appli pour te connecter à Evenhouse avec %{provider} :',
      reset: 'Saisis ce code dans l’appli pour choisir un nouveau mot de passe :',
      new_email: 'Saisis ce code dans l’appli pour associer ton compte à cette adresse :',
      proof: 'Saisis ce code dans l’appli pour modifier ou supprimer ton compte :',
      footer:
        'Il est valable une seule fois, pendant %{minutes} minutes. Ne le partage jamais. Si tu ne l’as pas demandé, ignore cet e-mail.',
    },
    addressTaken: {
      subject: 'Tu as déjà un compte Evenhouse',
      body: 'Quelqu’un, sans doute toi, a demandé à utiliser cette adresse pour un compte Evenhouse, mais elle en a déjà un.\n\nConnecte-toi, ou choisis « Mot de passe oublié ? » dans l’appli. Si ce n’était pas toi, ignore cet e-mail : rien n’a changé.',
    },
    addressChanged: {
      subject: 'Ton compte Evenhouse a une nouvelle adresse e-mail',
      body: 'La connexion à ton compte Evenhouse se fait désormais avec %{email}, et non plus avec cette adresse.\n\nSi ce n’était pas toi, ouvre les Réglages de l’appli et change ton mot de passe, ce qui déconnecte tous les autres appareils. Remets ensuite ton adresse.',
    },
    addressUnknown: {
      subject: 'Cette adresse n’a pas de compte Evenhouse',
      body: 'Quelqu’un, sans doute toi, a demandé à réinitialiser un mot de passe Evenhouse, mais aucun compte n’existe avec cette adresse.\n\nEssaie une autre adresse ou crée un compte dans l’appli. Si ce n’était pas toi, ignore cet e-mail.',
    },
  },
};
