export function GamesScreen(): null {
  return null;
}
