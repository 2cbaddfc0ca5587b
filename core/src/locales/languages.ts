export const LANGUAGES = ['en', 'es', 'fr', 'de', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];
