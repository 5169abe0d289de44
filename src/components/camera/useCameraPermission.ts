import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../app/core/services';

export type CameraPermission = 'asking' | 'granted' | 'denied';

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('asking');

  useEffect(() => {
    function follow(answer: Promise<boolean>): void {
      answer.then(
        (isAllowed) => setPermission(isAllowed ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }

    follow(camera.askPermission());
    // The user may be coming back from the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(camera.isAllowed());
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
