export const TRANSLATIONS = ['WEB', 'KJV'] as const;

export type Translation = (typeof TRANSLATIONS)[number];

export const TRANSLATION_NAMES: Record<Translation, string> = {
  WEB: 'World English Bible',
  KJV: 'King James Version',
};

export const otherTranslation = (translation: Translation): Translation =>
  translation === 'WEB' ? 'KJV' : 'WEB';
