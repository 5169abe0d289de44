import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppDispatch } from '../../../app/core/hooks';
import { prepareShot } from '../../../app/scan/prepareShot';
import type { Shot } from '../../../app/scan/scanSlice';
import { rotateShot } from '../../../app/scan/shots';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useAction } from '../../../components/common/hooks/useAction';
import Sheet from '../../../components/common/Sheet';
import StoredImage from '../../../components/documents/StoredImage';
import { colors, radii, spacing } from '../../../styles/theme';

type ShotSheetProps = { shot: Shot; pageNumber: number; onRemove: () => void; onClose: () => void };

const SHARE_OF_SCREEN = 0.55;

/** One shot, large enough to judge while the paper is still at hand. */
export default function ShotSheet({ shot, pageNumber, onRemove, onClose }: ShotSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const rotate = useAction(async () => {
    await dispatch(rotateShot(shot.id));
    await dispatch(prepareShot(shot.id));
  }, 'The page couldn’t be rotated.');

  return (
    <Sheet
      title={`Page ${pageNumber}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Remove" icon={Trash} variant="neutral" onPress={onRemove} />
          <Button
            label="Rotate"
            icon={RotateCw}
            variant="secondary"
            isBusy={rotate.isBusy}
            onPress={rotate.run}
          />
        </ButtonRow>
      }
    >
      <View style={[styles.frame, { height: height * SHARE_OF_SCREEN }]}>
        <StoredImage uri={shot.page?.renderedUri ?? shot.photoUri} style={styles.picture} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.field },
  picture: { flex: 1 },
});
