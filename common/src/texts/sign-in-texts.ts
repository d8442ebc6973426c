import type { LocalizedText } from './localized-text';

/** Every language keeps the word "code", which phones look for before they offer autofill. */
export const SIGN_IN_CODE_TEXT: LocalizedText = {
  en: '{{code}} is your emergency app code. Do not share it.',
  fil: '{{code}} ang code mo sa emergency app. Huwag itong ibigay sa iba.',
  ceb: '{{code}} ang imong code sa emergency app. Ayaw kini ihatag sa uban.',
};
