export function PlanWatcher() {
  return null;
}
