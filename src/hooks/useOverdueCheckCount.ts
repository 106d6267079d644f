export function useOverdueCheckCount(): number {
  return 0;
}
