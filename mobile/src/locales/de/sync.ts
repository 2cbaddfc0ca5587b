export const sync = {
  offline: 'Offline · Stand: %{ago}',
  slow: 'Lädt · Stand: %{ago}',
  needsConnection: 'Dafür brauchst du eine Verbindung. Versuch es erneut, wenn du online bist.',
  storageFull: 'Das ließ sich nicht speichern, weil der Speicher dieses Geräts voll ist.',
  pending: 'Ausstehend',
  refused: 'Nicht gesendet: %{reason}',
  discarded: 'Verworfen',
  stranded: 'Nicht gesendet',
  untitled: 'Nicht gesendeter Eintrag',
  houseLost: 'Du bist kein Mitglied von %{house} mehr.',
  otherHouse: 'Andere WG wählen',
};
