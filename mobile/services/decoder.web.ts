import { prepareZXingModule } from 'barcode-detector/ponyfill';

/** The decoder would otherwise load from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: (path: string) => `/${path}` } });
}
