import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { ExportedFile } from '../../../app/exports/drafts';
import { exportDocument } from '../../../app/exports/exportDocument';
import type { ExportRequest } from '../../../app/exports/exportRequest';
import type { PrintProgress } from '../../../pdf/print/printJob';

type ExportState =
  | { status: 'building'; progress: PrintProgress | null }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; files: ExportedFile[] };

const STARTING: ExportState = { status: 'building', progress: null };

/** Runs an export for as long as its screen is open: leaving cancels it. */
export function useExport(documentId: string, request: ExportRequest): [ExportState, retry: () => void] {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(STARTING);
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function show(next: ExportState): void {
      if (!signal.aborted) setState(next);
    }
    const onProgress = (progress: PrintProgress): void => show({ status: 'building', progress });

    dispatch(exportDocument(documentId, request, { signal, onProgress })).then(
      (files) => show({ status: 'done', files }),
      (error: unknown) => show({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [dispatch, documentId, request, attempt]);

  function retry(): void {
    setState(STARTING);
    setAttempt(attempt + 1);
  }

  return [state, retry];
}
