import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../app/core/services';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import { useAction } from '../common/hooks/useAction';
import type { Shutter } from '../../device/camera';
import { spacing } from '../../styles/theme';
import { useCameraPermission } from './useCameraPermission';

type CameraPaneProps = {
  shutter: Ref<Shutter>;
  isTorchOn: boolean;
  onReadyChange: (isReady: boolean) => void;
  onGallery: () => void;
};

/** The live picture, or why there is none and what to do about it. */
export default function CameraPane({
  shutter,
  isTorchOn,
  onReadyChange,
  onGallery,
}: CameraPaneProps): ReactElement {
  const { camera, system } = useServices();
  const permission = useCameraPermission();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const openSettings = useAction(() => system.openSettings());

  const hasFailed = status === 'failed';
  const isReady = status === 'ready';
  useEffect(() => onReadyChange(isReady), [isReady, onReadyChange]);

  /** An iPhone says that its camera is ready even when it has just failed to start. */
  function handleReady(): void {
    setStatus((latest) => (latest === 'failed' ? latest : 'ready'));
  }

  if (permission !== 'denied' && !hasFailed) {
    return (
      <View style={styles.pane}>
        {permission === 'granted' && (
          <camera.Viewfinder
            ref={shutter}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onFailure={() => setStatus('failed')}
          />
        )}
      </View>
    );
  }

  const galleryButton = <Button label="Choose from Gallery" variant="secondary" onPress={onGallery} />;
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.problem}>
      <Card isRaised style={styles.card}>
        {hasFailed ? (
          <ErrorState
            title="The camera didn’t start"
            message="Another app may be using it."
            onRetry={() => setStatus('starting')}
          >
            {galleryButton}
          </ErrorState>
        ) : (
          <EmptyState
            icon={CameraOff}
            title="Camera access is off"
            message="Dogear needs the camera to scan pages. Allow it in your phone’s settings."
          >
            <Button label="Open settings" onPress={openSettings.run} />
            {galleryButton}
          </EmptyState>
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  problem: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  card: { padding: spacing.sm },
});
