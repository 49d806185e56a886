import { prepareZXingModule } from 'barcode-detector/ponyfill';

/** The decoder would otherwise load from a CDN, and only at the first scan, when there may be no signal. */
export function prepareDecoder(): void {
  const overrides = { locateFile: (path: string): string => `/${path}` };
  void Promise.allSettled([prepareZXingModule({ overrides, fireImmediately: true }), import('barcode-detector')]);
}
