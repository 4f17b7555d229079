export function CardsSection() {
  return null;
}
