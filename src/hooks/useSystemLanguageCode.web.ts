/** On the web, expo-localization builds Intl formatters for each locale, which slows start-up. */
export function useSystemLanguageCode(): string | null {
  return navigator.language.split('-')[0];
}
