import { useState } from 'react';
import type { DragEndCallback, DragStartCallback } from 'react-native-sortables';

import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { movePage } from '../../../app/documents/organise';
import { useToast } from '../../../components/common/hooks/useToast';
import { explain } from '../../../lib/errors';

type PageDrag = {
  draggedId: string | null;
  /** The grid holds the dragged order itself. A new key, after a failed save, returns it to the saved one. */
  gridKey: number;
  onDragStart: DragStartCallback;
  onDragEnd: DragEndCallback;
  onSettled: () => void;
};

export function usePageDrag(documentId: string): PageDrag {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { system } = useServices();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const [gridKey, setGridKey] = useState(0);

  function handleFailure(error: unknown): void {
    showToast(explain(error, 'The new order couldn’t be saved.'), 'error');
    setDraggedId(null);
    setGridKey((key) => key + 1);
  }

  return {
    draggedId,
    gridKey,
    onDragStart: ({ key }) => {
      system.vibrate();
      setDraggedId(key);
    },
    onDragEnd: ({ key, toIndex }) => void dispatch(movePage(documentId, key, toIndex)).catch(handleFailure),
    onSettled: () => setDraggedId(null),
  };
}
