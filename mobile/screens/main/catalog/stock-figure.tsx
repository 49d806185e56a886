import type { ReactElement } from 'react';
import { Pill } from '@/components/card';

export function StockFigure({ units }: { units: number }): ReactElement {
  return <Pill label={`Stock ${units.toLocaleString('en-US')}`} tone={units > 0 ? 'accent' : 'muted'} />;
}
