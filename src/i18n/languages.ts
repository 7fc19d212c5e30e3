import type { Language } from '../types/language';
import { en, type Strings } from './locales/en';
import { hi } from './locales/hi';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिंदी' };

export function getStrings(language: Language): Strings {
  return language === 'hi' ? hi : en;
}
