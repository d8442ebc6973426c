export const LANGUAGES = ['en', 'fil', 'ceb'] as const;
export type Language = (typeof LANGUAGES)[number];
