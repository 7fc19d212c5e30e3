import { useContext, type Context } from 'react';

/** Returns the value of `context`, or throws when the provider `providerName` is missing. */
export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${providerName} is missing from the component tree`);
  }
  return value;
}
