import { figure } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { Pill } from '@/components/card';

export function StockFigure({ units }: { units: number }): ReactElement {
  return <Pill label={`Stock ${figure(units)}`} tone={units > 0 ? 'accent' : 'muted'} />;
}
