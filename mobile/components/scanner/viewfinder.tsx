import type { Verdict } from '@fieldops/domain/flows/verdict';
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { type CodeTaker, createCameraLatch } from '@/services/camera-latch';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { IconButton } from '../button';
import { Card, Row } from '../card';

const SYMBOLOGIES: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'qr', 'datamatrix', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
};

interface ViewfinderProps extends CodeTaker {
  tone?: Verdict['tone'];
  onDenied?(denied: boolean): void;
}

/** The one camera. It stays open across steps, and its frame takes the colour of the last verdict. */
export function Viewfinder({ tone, onDenied, ...taker }: ViewfinderProps): ReactElement {
  const colors = useColors();
  const cameraOn = usePreferences((state) => state.cameraOn);
  const [permission, askPermission] = useCameraPermissions();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  // On the web the camera keeps its first handler.
  const latest = useRef<CodeTaker | undefined>(undefined);
  const [sight] = useState(() => createCameraLatch(() => latest.current));
  useEffect(() => {
    latest.current = taker;
    return () => void (latest.current = undefined);
  });
  const denied = broken || permission?.status === 'denied';
  useEffect(() => onDenied?.(denied), [denied, onDenied]);
  const unasked = cameraOn && permission?.status === 'undetermined';
  useEffect(() => {
    if (unasked) askPermission().catch(() => setBroken(true));
  }, [unasked, askPermission]);

  if (denied)
    return (
      <Card>
        <Row
          icon="videocam-off-outline"
          tone="warning"
          title="No camera"
          detail="Allow it in settings, use a scanner, or type the code."
        />
      </Card>
    );
  if (!cameraOn)
    return (
      <Card>
        <Row icon="videocam-outline" title="Turn the camera on" onPress={() => setPreferences({ cameraOn: true })} />
      </Card>
    );
  const borderColor = colors[tone ? ({ right: 'good', warning: 'warning', wrong: 'error' } as const)[tone] : 'onFill'];
  return (
    <View style={[styles.lens, { backgroundColor: colors.lens }]}>
      {permission?.granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={SYMBOLOGIES}
          onBarcodeScanned={({ raw, data }) => sight(raw || data)}
          onMountError={() => setBroken(true)}
        />
      )}
      <IconButton
        icon="videocam-off-outline"
        label="Turn the camera off"
        tone="onFill"
        surface="scrim"
        onPress={() => setPreferences({ cameraOn: false })}
      />
      <View style={[styles.frame, { borderColor }]} />
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label="Torch"
        tone="onFill"
        surface="scrim"
        onPress={() => setTorch(!torch)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    height: 140,
    borderRadius: 20,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 10,
    gap: 10,
  },
  frame: { flex: 1, height: 96, alignSelf: 'center', borderWidth: 2, borderRadius: 18 },
});
