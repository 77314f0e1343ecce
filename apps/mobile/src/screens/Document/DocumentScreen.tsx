export function DocumentScreen(): null {
  return null;
}
