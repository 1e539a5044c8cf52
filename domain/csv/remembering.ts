/** A ledger says the same few things many times, so each text is worked out once. */
export function remembering<T extends object | string | boolean | null>(
  compute: (text: string) => T,
): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) known.set(text, (value = compute(text)));
    return value;
  };
}
