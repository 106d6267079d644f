/** Returns the edited fields of a flat form, so that a stale form cannot undo another edit. */
export function pickDirtyFields<Fields extends object>(
  fields: Fields,
  dirtyFields: Partial<Record<string, boolean>>,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name]) => dirtyFields[name]);
  return Object.fromEntries(entries) as Partial<Fields>;
}
