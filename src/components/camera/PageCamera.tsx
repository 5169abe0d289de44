import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Shutter } from '../../device/camera';
import type { FileUri } from '../../device/files';
import { colors, radii, spacing } from '../../styles/theme';
import Sheet from '../common/Sheet';
import CameraPane from './CameraPane';
import ShutterButton from './ShutterButton';

type PageCameraProps = {
  onShoot: (take: () => Promise<FileUri | undefined>) => void;
  onGallery: () => void;
  onClose: () => void;
};

const SHARE_OF_SCREEN = 0.75;

/** A camera for one photo. */
export default function PageCamera({ onShoot, onGallery, onClose }: PageCameraProps): ReactElement {
  const { height } = useWindowDimensions();
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);

  return (
    <Sheet title="Photo of the page" isScrollable={false} onClose={onClose}>
      <View style={[styles.camera, { height: height * SHARE_OF_SCREEN }]}>
        <CameraPane shutter={shutter} isTorchOn={false} onReadyChange={setIsReady} onGallery={onGallery} />
        <View style={styles.controls}>
          <ShutterButton
            isDisabled={!isReady}
            onPress={() => onShoot(async () => shutter.current?.takePhoto())}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: { borderRadius: radii.lg, backgroundColor: colors.night, overflow: 'hidden' },
  controls: { alignItems: 'center', padding: spacing.md },
});
