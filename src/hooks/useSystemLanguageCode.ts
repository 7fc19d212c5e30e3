import { useLocales } from 'expo-localization';

export function useSystemLanguageCode(): string | null {
  return useLocales()[0].languageCode;
}
