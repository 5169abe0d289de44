import { useEffect, useState } from 'react';

import { explain } from '../../lib/errors';
import { useAppDispatch, useAppSelector } from '../core/hooks';
import { DamagedDataError } from '../core/storedRecord';
import { openDocument } from './openDocument';
import { documentHidden, documentShown, selectDocument } from './openDocumentsSlice';
import type { Document } from './records';

type OpenFailure = { reason: string; isDamaged: boolean };

export type OpeningDocument = {
  /** Undefined while it is being read, and after a failure. */
  document: Document | undefined;
  failure: OpenFailure | null;
  retry: () => void;
};

/** Opens a document, and keeps it in the store for as long as the component is mounted. */
export function useDocument(id: string): OpeningDocument {
  const dispatch = useAppDispatch();
  const document = useAppSelector((state) => selectDocument(state, id));
  const [failure, setFailure] = useState<OpenFailure | null>(null);
  const hasFailed = failure !== null;

  useEffect(() => {
    dispatch(documentShown(id));
    return () => void dispatch(documentHidden(id));
  }, [dispatch, id]);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    dispatch(openDocument(id)).catch((error: unknown) => {
      const reason = explain(error, 'Your phone’s storage couldn’t be read.');
      if (isCurrent) setFailure({ reason, isDamaged: error instanceof DamagedDataError });
    });
    return () => void (isCurrent = false);
  }, [dispatch, id, hasFailed]);

  return { document, failure, retry: () => setFailure(null) };
}
