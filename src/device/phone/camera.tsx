import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';

// The defaults focus continuously, shoot at full resolution and turn the photo upright.
function Viewfinder({ ref, isTorchOn, onReady, onFailure }: ViewfinderProps): ReactElement {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await view.current?.takePictureAsync({ quality: 0.95, shutterSound: false });
      if (!photo) throw new Error('The camera is not running.');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const phoneCamera: Camera = {
  Viewfinder,
  isAllowed: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};
