export function CardsWatcher() {
  return null;
}
