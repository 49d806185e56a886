import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
  granted: boolean;
  /** Refused, or allowed but not working. */
  denied: boolean;
  /** Asks again, or opens the settings once the system will not. */
  allow(): void;
  onMountError(): void;
}

/** Asks for the camera the first time that it is `wanted`. */
export function useCameraAccess(wanted: boolean): CameraAccess {
  const [permission, request, reread] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const unasked = wanted && permission?.status === 'undetermined';
  useEffect(() => {
    // A question that is dismissed leaves the permission undetermined.
    if (unasked)
      request().then(
        ({ granted }) => setFailed(!granted),
        () => setFailed(true),
      );
  }, [unasked, request]);

  const denied = failed || permission?.status === 'denied';
  useEffect(() => {
    if (!denied) return;
    // The worker may be back from the settings.
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        reread().then(
          ({ granted }) => setFailed(!granted),
          () => undefined,
        );
    });
    return () => changes?.remove();
  }, [denied, reread]);

  const allow = async (): Promise<void> => {
    if (permission?.canAskAgain === false) return openSettings();
    setFailed(!(await request()).granted);
  };
  return {
    granted: !denied && !!permission?.granted,
    denied,
    allow: () => void allow().catch(() => setFailed(true)),
    onMountError: () => setFailed(true),
  };
}
