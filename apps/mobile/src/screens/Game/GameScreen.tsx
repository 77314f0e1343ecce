export function GameScreen(): null {
  return null;
}
