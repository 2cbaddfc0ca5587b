import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.evenhouse';

const ifPresent = (file: string): string | undefined => (existsSync(file) ? file : undefined);

// Crashlytics needs a Firebase project of your own; its plugins refuse to build without one.
const firebaseIos = ifPresent('./GoogleService-Info.plist');
const firebaseAndroid = ifPresent('./google-services.json');
const firebasePlugins =
  firebaseIos || firebaseAndroid
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const prompts = (photos: string, camera: string): Record<string, object> => ({
  ios: { NSPhotoLibraryUsageDescription: photos, NSCameraUsageDescription: camera },
});

const config: ExpoConfig = {
  name: 'Evenhouse',
  slug: 'evenhouse',
  scheme: 'evenhouse',
  version: '1.0.0',
  description: 'Expenses, chores, to-dos, bills and chat for a shared home.',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseIos },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseAndroid,
    // Without it Android may fire a 09:00 reminder late.
    permissions: ['SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#15803D',
    },
  },
  web: { favicon: './assets/logo.png', output: 'single' },
  // iOS shows these itself, so they cannot come from the app's catalogs.
  locales: {
    es: prompts(
      'Evenhouse adjunta las fotos que elijas a los gastos, las facturas y el chat.',
      'Evenhouse usa la cámara para fotografiar recibos y facturas.',
    ),
    fr: prompts(
      'Evenhouse joint les photos choisies aux dépenses, aux factures et aux messages.',
      'Evenhouse utilise l’appareil photo pour photographier les reçus et les factures.',
    ),
    de: prompts(
      'Evenhouse hängt die Fotos, die du auswählst, an Ausgaben, Rechnungen und Nachrichten an.',
      'Evenhouse nutzt die Kamera, um Belege und Rechnungen zu fotografieren.',
    ),
    tr: prompts(
      'Evenhouse, seçtiğin fotoğrafları harcamalara, faturalara ve sohbete ekler.',
      'Evenhouse, fiş ve faturaların fotoğrafını çekmek için kamerayı kullanır.',
    ),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#E6F4EC',
        dark: { backgroundColor: '#14211C' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Evenhouse attaches the photos you choose to expenses, bills and chat.',
        cameraPermission: 'Evenhouse uses the camera to photograph receipts and bills.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#15803D' }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr', 'de', 'tr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...firebasePlugins,
  ],
};

export default config;
