// Beyond this, Code 128's bars on a 100 mm label are too thin for an office printer.
const FITS_CODE_128 = /^[ -~]{1,24}$/;
const ASCII = /^[ -~]*$/;
// Without this mark, a scanner may read UTF-8 bytes as Latin-1.
const UTF8_MARK = '^ECI000026';

/** The barcode as SVG, with the quiet zone that a scanner needs around it. */
export async function symbolFor(text: string): Promise<{ svg: string; shape: 'bars' | 'square' }> {
  // The library is large, and most days nobody prints.
  const { toSVG } = await import('bwip-js/node');
  if (FITS_CODE_128.test(text)) {
    const svg = toSVG({ bcid: 'code128', text, scale: 2, height: 14, paddingwidth: 12 });
    return { shape: 'bars', svg: svg.replace('<svg ', '<svg preserveAspectRatio="none" ') };
  }
  const data = ASCII.test(text) ? { text } : { text: UTF8_MARK + text.replaceAll('^', '^^'), parsefnc: true };
  return { shape: 'square', svg: toSVG({ bcid: 'datamatrix', scale: 2, paddingwidth: 4, paddingheight: 4, ...data }) };
}
