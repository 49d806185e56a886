/** Phones decode barcodes natively. */
export function prepareDecoder(): void {}
