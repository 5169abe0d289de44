import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import { useServices } from '../../app/core/services';
import { addShot } from '../../app/scan/shots';
import CameraPane from '../../components/camera/CameraPane';
import { useAction } from '../../components/common/hooks/useAction';
import IconButton from '../../components/common/IconButton';
import ProgressDialog from '../../components/common/ProgressDialog';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ImportDialog from '../../components/imports/ImportDialog';
import { useImports } from '../../components/imports/useImports';
import type { Shutter } from '../../device/camera';
import { countOf } from '../../lib/amounts';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../styles/theme';
import CaptureControls from './components/CaptureControls';
import ShotTray from './components/ShotTray';
import { useTray } from './hooks/useTray';

export default function CaptureScreen({ navigation, route }: RouteProps<'Capture'>): ReactElement {
  const documentId = route.params.documentId ?? null;
  const dispatch = useAppDispatch();
  const { files, system } = useServices();
  const shutter = useRef<Shutter>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Goes back to the document that the scan was started from, or puts the new one in this screen's place.
  const showDocument = (id: string): void => navigation.popTo('Document', { documentId: id });
  const { shots, shotsLeft, addFromGallery, finish, finishProgress } = useTray(documentId, showDocument);
  const imports = useImports(documentId, showDocument);
  const handleGallery = shots.length > 0 ? addFromGallery.run : imports.fromGallery;

  const shoot = useAction(async () => {
    if (!shutter.current) return;
    const photoUri = await shutter.current.takePhoto();
    // An iPhone delivers the photo even after the user has left, which would bring a discarded scan back.
    if (!navigation.isFocused()) return files.remove(photoUri);
    // Only now may the user turn the page.
    system.vibrate();
    await dispatch(addShot(documentId, photoUri));
  }, 'The photo couldn’t be taken. Please try again.');

  return (
    <ScreenFrame isDark>
      <ScreenHeader
        isDark
        title="Scan"
        subtitle={`${shots.length} of ${countOf(shots.length + shotsLeft, 'page')}`}
        leading={<IconButton icon={X} label="Close camera" tone="inverse" onPress={navigation.goBack} />}
        actions={
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            tone={isTorchOn ? 'text' : 'inverse'}
            fill={isTorchOn ? colors.fold : colors.nightControl}
            isDisabled={!isCameraReady}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        }
      />
      <CameraPane
        shutter={shutter}
        isTorchOn={isTorchOn}
        onReadyChange={setIsCameraReady}
        onGallery={handleGallery}
      />
      <ShotTray shots={shots} isFull={shotsLeft === 0} isCameraReady={isCameraReady} />
      <CaptureControls
        shotCount={shots.length}
        isFull={shotsLeft === 0}
        isCameraReady={isCameraReady}
        isShooting={shoot.isBusy}
        onGallery={handleGallery}
        onShoot={shoot.run}
        onDone={finish.run}
      />
      {addFromGallery.isBusy && <ProgressDialog title="Getting your photos" />}
      {finish.isBusy && <ProgressDialog title="Saving your scan" progress={finishProgress} />}
      <ImportDialog step={imports.step} />
    </ScreenFrame>
  );
}
