export const settings = {
  title: 'Réglages',
  profile: {
    changePhoto: 'Changer de photo',
    changeName: 'Changer de nom',
  },
  account: 'Compte',
  paymentDetails: 'Infos de paiement',
  paymentDetailsHint: 'Comment tes colocs peuvent te payer',
  premium: 'Evenhouse Premium',
  premiumOn: 'Actif',
  premiumOff: 'Statistiques, photos et zéro pub',
  appearance: 'Apparence',
  theme: { label: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: { label: 'Langue', system: 'Celle de l’appareil' },
  proof: {
    currentPassword: 'Mot de passe actuel',
    intro:
      'Ton compte n’a pas de mot de passe : nous vérifions donc que c’est bien toi avec un code envoyé à %{email}.',
    send: 'Recevoir un code',
    needed: 'Demande d’abord un code.',
  },
  password: {
    change: 'Changer de mot de passe',
    set: 'Créer un mot de passe',
    note: 'Ta session reste ouverte ici et se ferme sur tous les autres appareils.',
    save: 'Valider le mot de passe',
    saved: 'Mot de passe enregistré',
  },
  email: {
    title: 'Changer d’e-mail',
    label: 'Nouvel e-mail',
    note: 'Tu continues à te connecter avec %{email} tant que tu n’as pas saisi le code envoyé à la nouvelle adresse.',
    saved: 'Tu te connectes désormais avec %{email}',
  },
  signOut: {
    here: 'Se déconnecter',
    everywhere: 'Se déconnecter partout',
    everywhereHint: 'En cas de téléphone perdu ou d’ordinateur partagé',
    everywhereTitle: 'Déconnecter tous les appareils ?',
    everywhereMessage: 'Celui-ci sera déconnecté aussi. Tu peux te reconnecter à tout moment.',
    unsentTitle: {
      one: '%{count} élément n’a pas été envoyé',
      other: '%{count} éléments n’ont pas été envoyés',
    },
    unsentMessage:
      'Tes colocs ne voient pas ce qui n’a pas été envoyé, et la déconnexion l’efface de cet appareil.',
    anyway: 'Se déconnecter',
    stay: 'Garder ma session',
  },
  deletion: {
    title: 'Supprimer le compte',
    removedTitle: 'Supprimé pour de bon',
    removed:
      'Ton nom, ton e-mail, ton mot de passe, ta photo de profil, tes préférences, tes notifications, Premium et tes infos de paiement.',
    keptTitle: 'Conservé pour tes colocs',
    kept: 'Tes dépenses, paiements, tâches et messages restent, sous « Ancien membre ».',
    houses: 'Tes colocations',
    owe: 'Tu dois %{amount}.',
    owed: 'On te doit %{amount}.',
    balanceStays: 'Cette somme reste affichée et peut toujours être réglée.',
    settled: 'Tu es à jour.',
    houseGoes:
      'Personne d’autre n’a de compte ici : cette coloc et tout son historique sont donc aussi supprimés.',
    houseLine: '%{house} : %{outcome}',
    subscription:
      'Cela ne résilie pas un abonnement. Résilie-le dans la boutique où tu l’as acheté.',
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer ton compte ?',
    final: 'Cette action est irréversible.',
    confirm: 'Supprimer pour de bon',
    done: 'Ton compte a été supprimé',
  },
  privacy: {
    title: 'Confidentialité',
    hint: 'Ce qui est conservé, et qui le voit',
    intro:
      'Tes données se trouvent sur le serveur Evenhouse auquel cette appli se connecte. Elles ne sont pas chiffrées de bout en bout : la personne qui gère ce serveur peut donc les lire.',
    account: {
      title: 'Ton compte',
      body: 'Nous conservons ton nom, ton adresse e-mail, ta langue, tes choix de notifications, tes sessions, ton statut Premium et ton mot de passe sous forme hachée. Si tu les ajoutes, nous conservons aussi ta photo de profil, tes infos de paiement, un jeton de notifications push et l’identifiant que t’attribue un service de connexion.',
    },
    houses: {
      title: 'Tes colocations',
      body: 'Nous conservons ce que les membres saisissent : infos de la coloc, dépenses, paiements, corvées, absences, tâches, factures, messages et photos, en notant qui les a ajoutés ou modifiés. Les dépenses supprimées restent dans l’historique pour pouvoir être restaurées.',
    },
    housemates: {
      title: 'Ce que voient tes colocs',
      body: 'Les membres actuels voient tout le contenu de la coloc, même antérieur à leur arrivée, ainsi que ton nom, ta photo de profil et tes infos de paiement. Ils ne voient ni ton adresse e-mail ni tes autres colocations.',
    },
    photos: {
      title: 'Photos',
      body: 'Seule la photo que tu choisis quitte ton appareil. La localisation et les données de l’appareil photo sont retirées avant son enregistrement.',
    },
    device: {
      title: 'Sur cet appareil',
      body: 'Pour fonctionner hors ligne, l’appli garde ta session, les listes et photos récentes et tout ce qui reste à envoyer. La déconnexion efface la session, les listes et les éléments non envoyés.',
    },
    others: {
      title: 'Qui d’autre reçoit des données',
      body: 'Les codes, invitations, rappels et notifications passent par les services d’e-mail, de SMS et de push qu’utilise le serveur, et les achats par ta boutique d’applis. Un service de connexion sait que tu as ouvert une session ici. Si l’appli mobile plante, elle peut envoyer l’erreur, le modèle de l’appareil et un identifiant d’installation à Firebase Crashlytics, de Google.',
    },
    tracking: {
      title: 'Aucun pistage',
      body: 'Il n’y a ni régie publicitaire ni mesure d’audience, et tout le monde voit les mêmes pubs. Pour limiter les essais au hasard, le serveur compte les tentatives par adresse IP, qu’il ne conserve que sous forme hachée.',
    },
    deletion: {
      title: 'Supprimer ton compte',
      body: 'Tu peux supprimer ton compte dans les Réglages. Les infos de ton compte, tes notifications et tes absences sont effacées aussitôt. Ce que tu as ajouté à une coloc y reste sous « Ancien membre ». Les sauvegardes gardent d’anciennes données jusqu’à ce que la personne qui gère le serveur les remplace.',
    },
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Impossible d’afficher cet écran. Tout ce que tu as enregistré est en sécurité.',
  },
};
