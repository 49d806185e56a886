import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { NoCamera } from '@/components/no-camera';
import { Trouble } from '@/components/states';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { useColors } from '@/hooks/use-colors';
import { shrunkJpeg } from '@/services/photo-capture';
import { currentPhone } from '@/stores/session';
import { KeptPhotoView, photoFrame } from './kept-photo-view';

interface PreviewProps {
  taskId: string;
  /** Given for a retake, which can be given up. */
  onClose?(): void;
}

const NOT_TAKEN = { message: 'The photo was not saved. Try again, and free some space if it fails again.' };

function Preview({ taskId, onClose }: PreviewProps): ReactElement {
  const [colors, access, focused] = [useColors(), useCameraAccess(true), useIsFocused()];
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const shot = useMutation({
    mutationFn: async (view: CameraView) => {
      const bytes = await shrunkJpeg(await view.takePictureAsync());
      await currentPhone().keepPhoto(taskId, bytes);
    },
    onSuccess: () => onClose?.(),
  });
  return (
    <>
      {access.denied ? (
        <NoCamera
          advice="A delivery cannot end without a photo. Allow the camera here or in your settings."
          onAllow={access.allow}
        />
      ) : (
        <View style={[photoFrame, { backgroundColor: colors.lens }]}>
          {access.granted && focused && (
            <CameraView
              ref={camera}
              style={StyleSheet.absoluteFill}
              flash="auto"
              onCameraReady={() => setReady(true)}
              onMountError={access.onMountError}
            />
          )}
        </View>
      )}
      <Trouble error={shot.error && NOT_TAKEN} />
      <Across>
        {onClose && <Button grow kind="plain" label="Keep the last" onPress={onClose} />}
        {!access.denied && (
          <Button
            grow
            label="Take photo"
            disabled={!ready}
            busy={shot.isPending}
            onPress={() => camera.current && shot.mutate(camera.current)}
          />
        )}
      </Across>
    </>
  );
}

interface ProofCameraProps {
  taskId: string;
  photoId?: string;
  /** The photo is with a code that awaits its answer. */
  fixed: boolean;
}

/** The task's photo, or the camera until there is one. */
export function ProofCamera({ taskId, photoId, fixed }: ProofCameraProps): ReactElement {
  const [retaking, setRetaking] = useState(false);
  if (!photoId || (retaking && !fixed))
    return <Preview taskId={taskId} onClose={retaking ? () => setRetaking(false) : undefined} />;
  return (
    <>
      <KeptPhotoView photoId={photoId} />
      <Button kind="plain" label="Retake" disabled={fixed} onPress={() => setRetaking(true)} />
    </>
  );
}
