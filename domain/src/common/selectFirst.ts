/** Returns the first `limit` of `values` in the stable order of `compare`, without a full sort. */
export function selectFirst<Value extends object>(
  values: readonly Value[],
  limit: number,
  compare: (left: Value, right: Value) => number,
): Value[] {
  const selected: Value[] = [];
  values.forEach((value) => {
    const lastSelected = selected[limit - 1];
    if (lastSelected && compare(value, lastSelected) >= 0) return;
    selected.push(value);
    selected.sort(compare).splice(limit);
  });
  return selected;
}
