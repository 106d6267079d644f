/** Memoizes `calculate` for as long as its argument is alive. The argument must not be mutated. */
export function memoizeByIdentity<Argument extends object, Result>(
  calculate: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const knownResult = results.get(argument);
    if (knownResult !== undefined) return knownResult;
    const result = calculate(argument);
    results.set(argument, result);
    return result;
  };
}
