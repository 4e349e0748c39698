export const LANGUAGES = ['en', 'ja', 'ko', 'zh', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;
