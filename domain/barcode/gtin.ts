function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let fromRight = 0; fromRight < digits.length; fromRight++) {
    sum += Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 1 : 3);
  }
  return sum % 10 === 0;
}

/** EAN-8, UPC-A, EAN-13 and ITF-14 are one number at four lengths; phones add and drop the leading zeros. */
export function asGtin14(code: string): string | undefined {
  return /^(\d{8}|\d{12,14})$/.test(code) && hasValidCheckDigit(code) ? code.padStart(14, '0') : undefined;
}

/** A number shorter than this is too likely to be something else than a GTIN without its leading zeros. */
export const SHORTEST_STRIPPED_GTIN = 7;

export function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const pattern = Number(code[6]);
  const makerLength = pattern <= 2 ? 2 : Math.min(pattern, 5);
  const maker = code.slice(0, 1 + makerLength) + (pattern <= 2 ? pattern : '');
  const product = code.slice(1 + makerLength, 6) + (pattern >= 5 ? pattern : '');
  return asGtin14(maker + product.padStart(11 - maker.length, '0') + code[7]);
}

export function compressToUpcE(gtin14: string): string | undefined {
  const upc = gtin14.slice(2);
  return [
    upc.slice(0, 3) + upc.slice(8, 11) + upc[3] + upc[11],
    upc.slice(0, 4) + upc.slice(9, 11) + '3' + upc[11],
    upc.slice(0, 5) + upc[10] + '4' + upc[11],
    upc.slice(0, 6) + upc.slice(10),
  ].find((candidate) => expandUpcE(candidate) === gtin14);
}
