/** Works something out once for each object, such as a snapshot, and lets it go with that object. */
export function derivedOnce<Source extends object, Value>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const values = new WeakMap<Source, Value>();
  return (source) => {
    let value = values.get(source);
    if (value === undefined) values.set(source, (value = derive(source)));
    return value;
  };
}
