import type { CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { scratchFiles } from './storage';

// Enough to read a door number, and small enough for a weak signal.
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

/** Leaves no copy of the picture in the cache. */
export async function shrunkJpeg({ uri, width, height }: CameraCapturedPicture): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const bytes = await scratchFiles.read(saved.uri);
  for (const bitmap of [context, image]) bitmap.release();
  for (const copy of new Set([uri, saved.uri])) scratchFiles.discard(copy);
  return bytes;
}
