import type { RestoreReport } from '../../../app/backup/restoreBackup';
import { listTitlesUnder } from '../../../app/documents/titles';
import type { Report } from '../../../components/imports/importReport';
import { countOf } from '../../../lib/amounts';

export function describeRestore(report: RestoreReport): Report {
  const { addedCount, copyCount, keptCount, damagedTitles, damagedSignatureCount } = report;
  const paragraphs = [
    addedCount > 0 && `Added ${countOf(addedCount, 'document')} to your library.`,
    copyCount > 0 &&
      `This phone has a different version of ${countOf(copyCount, 'document')}. Both versions are kept, and the backup’s is marked “(restored)”.`,
    keptCount > 0 && `Skipped ${countOf(keptCount, 'document')} that you already have.`,
    damagedTitles.length > 0 && listTitlesUnder('Damaged in this backup, and left out:', damagedTitles),
    damagedSignatureCount > 0 && `Left out ${countOf(damagedSignatureCount, 'damaged signature')}.`,
  ];
  return {
    title: titleOf(report),
    message: paragraphs.filter(Boolean).join('\n\n') || 'This backup holds no documents.',
  };
}

function titleOf({ addedCount, damagedTitles }: RestoreReport): string {
  if (addedCount === 0) return 'No documents added';
  return damagedTitles.length > 0 ? 'Partly restored' : 'Backup restored';
}
