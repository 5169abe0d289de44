import type { ReactElement, ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import { selectCard } from '../../app/documents/librarySlice';
import type { Document } from '../../app/documents/records';
import { rescueDocument } from '../../app/documents/rescueDocument';
import { useDocument, type OpeningDocument } from '../../app/documents/useDocument';
import { useAppNavigation } from '../../navigation/routes';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import { useAction } from '../common/hooks/useAction';
import Loading from '../common/Loading';
import Screen from '../common/Screen';
import { useDeleteDocument } from './useDeleteDocument';

type DocumentGateProps = { documentId: string; children: (document: Document) => ReactNode };

type UnopenedProps = Omit<OpeningDocument, 'document'> & { documentId: string };

/** Reads a document for a screen, and stands in for that screen until it has been read. */
export default function DocumentGate({ documentId, children }: DocumentGateProps): ReactNode {
  const { document, failure, retry } = useDocument(documentId);
  return document ? children(document) : <Unopened documentId={documentId} failure={failure} retry={retry} />;
}

function Unopened({ documentId, failure, retry }: UnopenedProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const card = useAppSelector((state) => selectCard(state, documentId));
  const deletion = useDeleteDocument(navigation.popToTop);
  const rescue = useAction(async () => {
    await dispatch(rescueDocument(documentId));
    retry();
  }, 'The pages couldn’t be recovered.');

  return (
    <Screen title={card?.title ?? 'Document'}>
      {failure ? (
        <ErrorState title="Couldn’t open this document" message={failure.reason} onRetry={retry}>
          {failure.isDamaged && card && (
            <>
              <Button label="Recover pages" variant="secondary" isBusy={rescue.isBusy} onPress={rescue.run} />
              <Button label="Delete document" variant="plain" onPress={() => deletion.run(card)} />
            </>
          )}
        </ErrorState>
      ) : (
        <Loading label="Opening…" />
      )}
    </Screen>
  );
}
