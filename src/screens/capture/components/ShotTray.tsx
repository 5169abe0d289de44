import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../app/core/hooks';
import { MAX_PAGES } from '../../../app/documents/pageLimit';
import type { Shot } from '../../../app/scan/scanSlice';
import { MAX_SHOTS, removeShot } from '../../../app/scan/shots';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import { spacing } from '../../../styles/theme';
import ShotSheet from './ShotSheet';
import TrayShot, { TRAY_SHOT_HEIGHT } from './TrayShot';

type ShotTrayProps = { shots: Shot[]; isFull: boolean; isCameraReady: boolean };

const FULL_TRAY_MESSAGE = `One scan holds ${MAX_SHOTS} pages. Tap Done, then add more.`;
const FULL_DOCUMENT_MESSAGE = `A document can hold ${MAX_PAGES} pages, and this one has no room for more.`;

export default function ShotTray({ shots, isFull, isCameraReady }: ShotTrayProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const scrollView = useRef<ScrollView>(null);
  const contentWidth = useRef(0);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedIndex = shots.findIndex(({ id }) => id === openedId);

  const remove = useAction((shot: Shot) => dispatch(removeShot(shot.id)), 'The page couldn’t be removed.');

  // The badge sits on the thumbnail's corner, where a tap may have been meant for the thumbnail.
  async function handleRemoveBadge(shot: Shot, pageNumber: number): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove page ${pageNumber}?`,
      message: 'The other pages stay in the tray.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await remove.run(shot);
  }

  function handleContentSizeChange(width: number): void {
    if (width > contentWidth.current) scrollView.current?.scrollToEnd();
    contentWidth.current = width;
  }

  return (
    <View style={styles.tray}>
      {isFull && (
        <View style={[styles.notice, styles.gutters]}>
          <Notice
            kind="warning"
            message={shots.length < MAX_SHOTS ? FULL_DOCUMENT_MESSAGE : FULL_TRAY_MESSAGE}
          />
        </View>
      )}
      {shots.length === 0 && isCameraReady && (
        <View style={[styles.hint, styles.gutters]}>
          <Text tone="inverse" isCentered>
            {'Keep all four corners in view.\nDogear straightens each page for you.'}
          </Text>
        </View>
      )}
      {shots.length > 0 && (
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={handleContentSizeChange}
          contentContainerStyle={styles.gutters}
        >
          {shots.map((shot, index) => (
            <TrayShot
              key={shot.id}
              shot={shot}
              pageNumber={index + 1}
              onOpen={() => setOpenedId(shot.id)}
              onRemove={() => handleRemoveBadge(shot, index + 1)}
            />
          ))}
        </ScrollView>
      )}
      {openedIndex !== -1 && (
        <ShotSheet
          shot={shots[openedIndex]}
          pageNumber={openedIndex + 1}
          onRemove={() => remove.run(shots[openedIndex])}
          onClose={() => setOpenedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  gutters: { paddingHorizontal: spacing.gutter },
  notice: { paddingTop: spacing.sm },
  // As tall as a row of shots, so that the first shot does not move the viewfinder.
  hint: { minHeight: TRAY_SHOT_HEIGHT, justifyContent: 'center' },
});
