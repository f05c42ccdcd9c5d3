/** The current time, but later than that of `newestRecord`, so that sorting keeps the order. */
export function getCreationTime(newestRecord: { createdAt: number } | undefined): number {
  return Math.max(Date.now(), (newestRecord?.createdAt ?? -Infinity) + 1);
}
