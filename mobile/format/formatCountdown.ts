/** `m:ss`, rounded up so that it shows 0:00 only once the time is over. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
