export function InboxSection() {
  return null;
}
