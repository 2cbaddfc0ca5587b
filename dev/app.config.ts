// Expo compiles only this file; tsx lets it import another one in TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import production from '../mobile/app.config';

// The same app, with its pictures' paths given from here.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(production).replaceAll('"./assets/', '"../mobile/assets/'),
);

export default config;
