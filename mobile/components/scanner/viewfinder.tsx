import type { Verdict } from '@fieldops/domain/flows/verdict';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { useColors } from '@/hooks/use-colors';
import { type CodeTaker, createCameraLatch } from '@/services/camera-latch';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { IconButton } from '../button';
import { Card, Row } from '../card';
import { NoCamera } from '../no-camera';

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
  const { granted, denied, allow, onMountError } = useCameraAccess(cameraOn);
  const [torch, setTorch] = useState(false);
  // On the web the camera keeps its first handler.
  const latest = useRef<CodeTaker | undefined>(undefined);
  const [sight] = useState(() => createCameraLatch(() => latest.current));
  useEffect(() => {
    latest.current = taker;
    return () => void (latest.current = undefined);
  });
  useEffect(() => onDenied?.(denied), [denied, onDenied]);

  if (denied) return <NoCamera advice="Allow it in settings, use a scanner, or type the code." onAllow={allow} />;
  if (!cameraOn)
    return (
      <Card>
        <Row icon="videocam-outline" title="Turn the camera on" onPress={() => setPreferences({ cameraOn: true })} />
      </Card>
    );
  const borderColor = colors[tone ? ({ right: 'good', warning: 'warning', wrong: 'error' } as const)[tone] : 'onFill'];
  return (
    <View style={[styles.lens, { backgroundColor: colors.lens }]}>
      {granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={SYMBOLOGIES}
          onBarcodeScanned={({ raw, data }) => sight(raw || data)}
          onMountError={onMountError}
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
