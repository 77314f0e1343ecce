export function GameOfDayCard(): null {
  return null;
}
