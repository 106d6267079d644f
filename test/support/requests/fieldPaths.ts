/** The keys that lead to a value. An array index is a key too. */
export type FieldPath = string[];

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
}

/** Lists every value inside `root` with its path, objects and arrays included. */
export function listFields(root: unknown): { path: FieldPath; value: unknown }[] {
  if (!isContainer(root)) return [];
  return Object.entries(root).flatMap(([key, value]) => [
    { path: [key], value },
    ...listFields(value).map((field) => ({ ...field, path: [key, ...field.path] })),
  ]);
}

/** Returns a copy of `root` with `value` at `path`. */
export function replaceField<Root>(root: Root, [key, ...rest]: FieldPath, value: unknown): Root {
  if (key === undefined) return value as Root;
  if (!isContainer(root)) throw new Error(`Key ${key} has no object or array to be set in`);
  const copy = Array.isArray(root) ? [...root] : { ...root };
  return Object.assign(copy, { [key]: replaceField(root[key], rest, value) }) as Root;
}
