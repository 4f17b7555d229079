export function TransfersWatcher() {
  return null;
}
