import type { PhotoImportResult } from '../../app/imports/importPhotos';
import { countOf } from '../../lib/amounts';

export type Report = { title: string; message: string };

/** What to tell the user about the photos that were left out. Null if there is nothing to tell. */
export function reportOfImport({
  addedCount,
  unreadableNames,
  stopReason,
}: PhotoImportResult): Report | null {
  const problems = [];
  if (unreadableNames.length > 0) problems.push(`Dogear couldn’t read ${unreadableNames.join(', ')}.`);
  if (stopReason !== null) problems.push(stopReason);
  if (problems.length === 0) return null;

  return {
    title: addedCount === 0 ? 'No photos added' : `Only ${countOf(addedCount, 'photo')} added`,
    message: problems.join('\n\n'),
  };
}
