export function ReceiptSync(): null {
  return null;
}
