import type { Locator, Page } from '@playwright/test';
import bwipjs from 'bwip-js/node';

declare global {
  interface Window {
    inFrontOfCamera?: HTMLImageElement;
    cameraAllowed?: boolean;
  }
}

/** Runs in the page. The camera films a white wall, and whatever is held in front of it. */
export function installCamera(): void {
  navigator.mediaDevices.getUserMedia = async (): Promise<MediaStream> => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const brush = canvas.getContext('2d');
    if (!brush) throw new Error('This browser cannot draw');
    setInterval(() => {
      const label = window.inFrontOfCamera;
      brush.fillStyle = 'white';
      brush.fillRect(0, 0, canvas.width, canvas.height);
      if (label) brush.drawImage(label, (canvas.width - label.width) >> 1, (canvas.height - label.height) >> 1);
    }, 66);
    return canvas.captureStream();
  };
}

export async function holdUp(page: Page, picture: string): Promise<void> {
  await page.evaluate(async (source) => {
    window.inFrontOfCamera = undefined;
    const label = Object.assign(new Image(), { src: source });
    await Promise.all([label.decode(), new Promise((resolve) => setTimeout(resolve, 400))]);
    window.inFrontOfCamera = label;
  }, picture);
}

/** Holds a printed barcode up until the next one replaces it. The app's own decoder reads it. */
export async function showToCamera(page: Page, symbology: 'code128' | 'ean13' | 'qrcode', text: string): Promise<void> {
  const png = await bwipjs.toBuffer({ bcid: symbology, text, scale: 3, backgroundcolor: 'FFFFFF' });
  await holdUp(page, `data:image/png;base64,${png.toString('base64')}`);
}

/** Runs in the page, after `installCamera`. The camera is refused until `window.cameraAllowed` is set. */
function refuseCamera(): void {
  const { mediaDevices, permissions } = navigator;
  const [film, query] = [mediaDevices.getUserMedia.bind(mediaDevices), permissions.query.bind(permissions)];
  mediaDevices.getUserMedia = (wanted) =>
    window.cameraAllowed ? film(wanted) : Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  permissions.query = async (asked) =>
    asked.name === 'camera' && !window.cameraAllowed ? ({ state: 'denied' } as PermissionStatus) : query(asked);
}

/** Takes effect the next time that a screen asks for the camera. */
export async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(refuseCamera);
}

export async function allowCamera(page: Page): Promise<void> {
  await page.evaluate(() => void (window.cameraAllowed = true));
}

/** Fills the camera's view with one colour, so that photos can be told apart. */
export async function showColourToCamera(page: Page, colour: 'red' | 'blue'): Promise<void> {
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><rect width="640" height="480" fill="${colour}"/></svg>`;
  await holdUp(page, `data:image/svg+xml,${encodeURIComponent(sheet)}`);
}

/** The strongest colour of an image or a video. */
export function colourOf(picture: Locator): Promise<string> {
  return picture.evaluate((image: HTMLImageElement | HTMLVideoElement) => {
    const brush = new OffscreenCanvas(1, 1).getContext('2d');
    brush?.drawImage(image, 0, 0, 1, 1);
    const [red = 0, , blue = 0] = brush?.getImageData(0, 0, 1, 1).data ?? [];
    return Math.abs(red - blue) < 128 ? 'neither' : red > blue ? 'red' : 'blue';
  });
}
