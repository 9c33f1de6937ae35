/** "1 record", "1,200 records". Pass `plural` for nouns that do not just add an s. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const groupedCount = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedCount} ${count === 1 ? singular : plural}`;
}
