export function TermDetailScreen(): null {
  return null;
}
