export function TopUpSection() {
  return null;
}
