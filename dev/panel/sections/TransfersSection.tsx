export function TransfersSection() {
  return null;
}
