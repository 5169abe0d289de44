/** "1 page" or "3 pages". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "640 kB" or "2.4 MB", in the decimal units that both phones' file managers use. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  return `${(kilobytes / 1000).toFixed(kilobytes < 10_000 ? 1 : 0)} MB`;
}
