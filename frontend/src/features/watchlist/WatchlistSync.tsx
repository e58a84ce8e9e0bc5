export function WatchlistSync(): null {
  return null;
}
