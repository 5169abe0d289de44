import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ShutterButton from '../../../components/camera/ShutterButton';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { countOf } from '../../../lib/amounts';
import { colors, opacities, radii, sizes, spacing } from '../../../styles/theme';

type CaptureControlsProps = {
  shotCount: number;
  isFull: boolean;
  isCameraReady: boolean;
  isShooting: boolean;
  onGallery: () => void;
  onShoot: () => void;
  onDone: () => void;
};

export default function CaptureControls({
  shotCount,
  isFull,
  isCameraReady,
  isShooting,
  onGallery,
  onShoot,
  onDone,
}: CaptureControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const canShoot = isCameraReady && !isFull && !isShooting;

  return (
    <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={styles.side}>
        <IconButton
          icon={Images}
          label="Gallery"
          tone="inverse"
          fill={colors.nightControl}
          isDisabled={isFull}
          onPress={onGallery}
        />
      </View>
      <ShutterButton isDisabled={!canShoot} onPress={onShoot} />
      <View style={[styles.side, styles.endSide]}>
        <Touchable
          aria-label="Done"
          aria-valuetext={countOf(shotCount, 'page')}
          disabled={shotCount === 0 || isShooting}
          onPress={onDone}
          style={[styles.done, shotCount === 0 && styles.disabled]}
        >
          <Text variant="button" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
            {shotCount === 0 ? 'Done' : `Done (${shotCount})`}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  side: { flex: 1, alignItems: 'flex-start' },
  endSide: { alignItems: 'flex-end' },
  done: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: opacities.disabled },
});
