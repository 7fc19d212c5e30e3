import { useLocalSearchParams } from 'expo-router';

/** Returns the route parameter `name`, trimmed and in lower case; empty when it is absent. */
export function useRouteParam(name: string): string {
  const value = useLocalSearchParams()[name] ?? '';
  // A repeated parameter with different values is joined, so that it matches no single id.
  return [...new Set([value].flat())].join(',').trim().toLowerCase();
}
