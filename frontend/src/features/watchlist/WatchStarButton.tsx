export function WatchStarButton(_props: { code: string }): null {
  return null;
}
