import { PLACE_FLAG_WORDS } from '@fieldops/domain/geo';
import { type Movement, MOVEMENT_WORDS } from '@fieldops/domain/stock/ledger';
import { figure, route } from '@fieldops/domain/words';
import type { ReactElement, ReactNode } from 'react';
import { shortTime } from '@/services/times';
import { Across, Pill, Row } from './card';
import { Words } from './words';

interface MovementRowProps {
  movement: Movement;
  /** Signs the quantity as this bin sees it. */
  binId?: string;
  children?: ReactNode;
}

export function MovementRow({ movement, binId, children }: MovementRowProps): ReactElement {
  const { kind, qty, typed, flag, undone, note } = movement;
  const sign = binId === undefined ? '' : movement.toLocationId === binId ? '+' : '−';
  return (
    <Row
      title={movement.itemName}
      detail={`${route(movement.fromCode, movement.toCode)} · ${movement.actorName} · ${shortTime(movement.at)}`}
      end={
        <Words kind="header" tone={sign === '+' ? 'good' : 'text'}>
          {sign + figure(qty)}
        </Words>
      }
    >
      <Across wrap>
        <Pill label={MOVEMENT_WORDS[kind]} tone="accent" />
        {typed && <Pill label="Typed code" tone="warning" icon="keypad-outline" />}
        {flag && <Pill label={PLACE_FLAG_WORDS[flag]} tone="warning" icon="location-outline" />}
        {undone && <Pill label="Undone" icon="arrow-undo" />}
      </Across>
      {note ? <Words kind="small">{note}</Words> : null}
      {children}
    </Row>
  );
}
