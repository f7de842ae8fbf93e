/** Memoises by text, and starts afresh once it holds `budget` characters, so that memory stays bounded. */
export function remember<Value>(read: (text: string) => Value, budget: number): (text: string) => Value {
  const known = new Map<string, Value>();
  let spent = 0;
  return (text) => {
    let value = known.get(text);
    if (value !== undefined) return value;
    if (spent > budget) {
      known.clear();
      spent = 0;
    }
    value = read(text);
    known.set(text, value);
    spent += text.length;
    return value;
  };
}
