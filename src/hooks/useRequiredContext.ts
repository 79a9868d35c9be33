import { use, type Context } from 'react';

/** Returns the value of `context`, and throws if no provider supplies one. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`${providerName} is missing from the component tree`);
  return value;
}
