import { selectIsOnline } from '../../app/core/connectionSlice';
import { useAppSelector } from '../../app/core/hooks';
import { isActive, selectJob, type JobKind } from '../../app/jobs/jobsSlice';

export function useCanStart({ kind }: { kind: JobKind }, documentId: string): boolean {
  return useAppSelector((state) => selectIsOnline(state) && !isActive(selectJob(state, documentId, kind)));
}
