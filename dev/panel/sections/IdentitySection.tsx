export function IdentitySection() {
  return null;
}
