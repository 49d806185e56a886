const dark = {
  page: '#050208',
  card: '#120B1E',
  border: '#2A1A3A',
  text: '#FFFFFF',
  muted: '#A19DAB',
  fill: '#9D4EDD',
  accent: '#C79BF2',
  good: '#30D158',
  warning: '#FF9F0A',
  error: '#FF6961',
  pink: '#F472B6',
  blue: '#7DB3FF',
  onFill: '#FFFFFF',
  goodFill: '#1B7A38',
  warningFill: '#9A5700',
  errorFill: '#C9251C',
  label: '#FFFFFF',
  onLabel: '#7B2CBF',
  lens: '#1C1C1E',
  scrim: '#000000A6',
  clear: '#00000000',
};
export type Colors = typeof dark;
export type Tone = keyof Colors;

const light: Colors = {
  ...dark,
  page: '#F5F5F7',
  card: '#FFFFFF',
  border: '#E5E5EA',
  text: '#1D1D1F',
  muted: '#636368',
  fill: '#7B2CBF',
  accent: '#7B2CBF',
  good: '#1B7A38',
  warning: '#9A5700',
  error: '#C9251C',
  pink: '#BE185D',
  blue: '#1D4ED8',
  label: '#F3EAFB',
};

export const PALETTES = { dark, light };
export const SPACE = { gutter: 16, gap: 12, radius: 16, target: 48, column: 720, twoColumns: 1000 } as const;
export const FONTS = { regular: 'Inter400', medium: 'Inter600', heavy: 'Inter800' } as const;

export function tint(color: string): string {
  return `${color}14`;
}
