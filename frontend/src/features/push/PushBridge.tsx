export function PushBridge(): null {
  return null;
}
