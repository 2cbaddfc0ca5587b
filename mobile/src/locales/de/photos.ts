export const photos = {
  photo: 'Foto',
  add: 'Foto hinzufügen',
  premium: 'Premium',
  camera: 'Foto aufnehmen',
  library: 'Aus der Galerie wählen',
  remove: 'Foto entfernen',
  attached: 'Foto angehängt',
  uploading: 'Foto wird hochgeladen',
  failed: 'Das Foto wurde nicht hinzugefügt',
  unavailable: 'Das Foto konnte nicht geladen werden.',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  cameraDenied:
    'Evenhouse darf die Kamera nicht nutzen. Erlaube es in den Einstellungen deines Handys oder wähle ein Foto aus der Galerie.',
  unreadable: 'Die Datei ließ sich nicht als Bild lesen. Wähle eine andere.',
  tooLarge: 'Das Foto ist größer als 5 MB. Wähle ein anderes.',
};
