/** Runs `calculate` again only when an argument is not identical to that of the last call. */
export function memoizeLast<Args extends unknown[], Result>(
  calculate: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((arg, index) => arg !== args[index])) {
      last = { args, result: calculate(...args) };
    }
    return last.result;
  };
}
