import type { Page } from '@playwright/test';
import bwipjs from 'bwip-js/node';

declare global {
  interface Window {
    inFrontOfCamera?: HTMLImageElement;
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

/** Holds a printed barcode up until the next one replaces it. The app's own decoder reads it. */
export async function showToCamera(page: Page, symbology: 'code128' | 'ean13' | 'qrcode', text: string): Promise<void> {
  const png = await bwipjs.toBuffer({ bcid: symbology, text, scale: 3, backgroundcolor: 'FFFFFF' });
  await page.evaluate(
    async (source) => {
      window.inFrontOfCamera = undefined;
      const label = Object.assign(new Image(), { src: source });
      await Promise.all([label.decode(), new Promise((resolve) => setTimeout(resolve, 400))]);
      window.inFrontOfCamera = label;
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}
