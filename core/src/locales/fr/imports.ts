export const imports = {
  errors: {
    import_not_utf8:
      'Ce fichier n’est pas du texte UTF-8. Exporte-le à nouveau, ou enregistre-le en « CSV UTF-8 » depuis ton tableur.',
    import_not_an_export:
      'Ce n’est pas un export Splitwise : il faut un en-tête, puis des lignes avec date, description, catégorie, coût, devise et une colonne par personne.',
    import_broken_quotes: 'La ligne %{line} contient un guillemet mal fermé.',
    import_too_many_rows:
      'Ce fichier compte plus de %{limit} lignes. Découpe-le et importe chaque partie.',
    import_too_many_people: 'Ce fichier a des colonnes pour plus de %{limit} personnes.',
    import_needs_date_order:
      'Impossible de distinguer le jour du mois dans « %{text} ». Choisis la bonne date.',
    import_needs_rate: 'Certaines lignes sont en %{currency}. Indique un taux ou ignore-les.',
    import_has_unreadable:
      'La ligne %{line} est illisible. Corrige le fichier ou choisis d’ignorer ces lignes.',
    import_has_vanished:
      'Des lignes d’un import précédent manquent dans ce fichier. Choisis de les supprimer ou non.',
    import_bad_matches: 'Associe chaque colonne à une personne de cette coloc.',
    row_wrong_width: 'Cette ligne n’a pas un montant par personne.',
    row_bad_date: '« %{text} » n’est pas une date.',
    row_bad_currency: '« %{text} » n’est pas un code de devise.',
    row_unreadable_amount: '« %{text} » n’est pas un montant.',
    row_ambiguous_amount:
      '« %{text} » peut désigner des milliers ou des décimales. Écris-le sans séparateur de milliers.',
    row_no_cost: 'Cette ligne n’a pas de coût.',
    row_too_large: 'Le montant de cette ligne est trop élevé.',
    row_other_currency: 'La ligne « %{title} » est en %{currency} : sans taux, elle est ignorée.',
    row_converted: 'La ligne « %{title} », en %{currency}, est convertie au taux de %{rate}.',
    row_no_effect:
      'La ligne « %{title} » ne dit pas qui a payé et ne change aucun solde : elle est ignorée.',
    row_unlisted_person:
      '« %{title} » concerne une personne sans colonne. Sa part va à un ancien membre ajouté pour l’occasion.',
    row_several_payers:
      'Plusieurs personnes ont payé « %{title} » : une dépense est créée pour chacune.',
    row_cost_adjusted:
      'Le coût de « %{title} » ne correspond pas aux montants par personne : il est aligné sur ceux-ci.',
    row_rounded:
      'Le montant de « %{title} » a trop de décimales pour la devise %{currency} : il est arrondi.',
    row_title_shortened: 'Le titre est raccourci en « %{title} ».',
  },
  notices: {
    import_added: {
      title: '%{actor} a importé des dépenses',
      body: {
        one: '%{count} ligne a été ajoutée dans %{house}.',
        other: '%{count} lignes ont été ajoutées dans %{house}.',
      },
    },
    import_removed: {
      title: '%{actor} a retiré un import',
      body: {
        one: '%{count} ligne a été supprimée dans %{house}.',
        other: '%{count} lignes ont été supprimées dans %{house}.',
      },
    },
  },
};
