import { describeClaims } from '@fieldops/domain/flows/free-move-flow';
import { boundFor, type LineDraft } from '@fieldops/domain/flows/line-flow';
import { type Floor, suggestBins } from '@fieldops/domain/stock/floor';
import { binCode } from '@fieldops/domain/stock/transfers';
import { remainingQty, type TaskLine } from '@fieldops/domain/tasks/task';
import { goods } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Across, Card, Pill, Row } from '@/components/card';
import { ChangeCard } from '@/components/change-card';
import { Icon, IconTile } from '@/components/icon';
import { Stepper } from '@/components/stepper';
import { UndoButton } from '@/components/undo-button';
import { Words } from '@/components/words';
import { useColors } from '@/hooks/use-colors';
import type { Posted } from '@/stores/steps';

const CENTRED = { alignItems: 'center', paddingVertical: 24, borderRadius: 20 } as const;

export function LockedCard({ line }: { line: TaskLine }): ReactElement {
  const backgroundColor = useColors().label;
  return (
    <Card style={CENTRED}>
      <IconTile name="lock-closed" tone="text" size={56} />
      <Words kind="label">Go to</Words>
      <View style={{ backgroundColor, borderRadius: 14, paddingHorizontal: 20, paddingVertical: 8 }}>
        <Words kind="figure" tone="onLabel" centred>
          {line.fromCode}
        </Words>
      </View>
      <Words kind="small" centred>
        Then {goods(remainingQty(line), line.itemName ?? '')}
      </Words>
    </Card>
  );
}

interface End {
  code: string;
  note: string;
}

function RouteCard({ from, to }: { from?: End; to?: End }): ReactElement {
  const side = (label: string, end: End, last: boolean): ReactElement => (
    <View style={{ flex: 1, alignItems: last && from ? 'flex-end' : 'flex-start' }}>
      <Words kind="label">{label}</Words>
      <Words kind="title" tone={last ? 'accent' : 'text'}>
        {end.code}
      </Words>
      <Words kind="small">{end.note}</Words>
    </View>
  );
  return (
    <Card>
      <Across>
        {from && side('From', from, false)}
        {from && to && <Icon name="arrow-forward" />}
        {to && side('To', to, true)}
      </Across>
    </Card>
  );
}

function endOf(
  floor: Floor,
  binId: string | null | undefined,
  itemId: string,
  note: (onHand: number) => string,
): End | undefined {
  return binId ? { code: binCode(floor, binId) ?? '', note: note(floor.onHand(binId, itemId)) } : undefined;
}

interface OpenLineProps {
  line: TaskLine;
  draft: LineDraft;
  floor: Floor;
  picking: boolean;
  onQuantity(qty: number): void;
  onKeypad(): void;
}

export function OpenLine({ line, draft, floor, picking, onQuantity, onKeypad }: OpenLineProps): ReactElement {
  const { itemId, qty } = draft;
  const units = qty || remainingQty(line);
  const change =
    (delta: number) =>
    (onHand: number): string =>
      `${onHand} → ${Math.max(0, onHand + delta)}`;
  const toId = draft.toLocationId ?? boundFor(draft, line);
  const suggested =
    toId || picking
      ? []
      : suggestBins(floor, {
          itemId,
          units,
          nearId: line.fromLocationId,
          exceptIds: [line.fromLocationId, line.toLocationId],
        });
  const otherClaims = floor.claimsOn(line.fromLocationId ?? '', itemId).filter(({ lineId }) => lineId !== line.id);
  const anyBin = picking ? undefined : { code: 'Any bin', note: suggested.map(({ code }) => code).join(', ') };
  return (
    <>
      <RouteCard
        from={endOf(floor, line.fromLocationId, itemId, change(-units))}
        to={endOf(floor, toId, itemId, change(units)) ?? anyBin}
      />
      <Card>
        <Row
          icon="cube-outline"
          title={line.itemName ?? ''}
          detail={line.sku ?? ''}
          end={qty > 0 ? <Icon name="checkmark-circle" tone="good" size={24} /> : undefined}
        />
        <Stepper
          qty={units}
          note={`${floor.item(itemId)?.unit} · ${remainingQty(line)} to do`}
          locked={qty === 0}
          onQuantity={onQuantity}
          onKeypad={onKeypad}
        />
        {otherClaims.length > 0 && <Words kind="small">Also {describeClaims(otherClaims)}</Words>}
        {draft.shortReason && <Pill tone="warning" label={`Ends short: ${draft.shortReason}`} />}
      </Card>
    </>
  );
}

export function PostedCard({ posted, floor }: { posted: Posted; floor?: Floor }): ReactElement {
  const { changeId, title, intent } = posted;
  const { itemId = '', fromLocationId, toLocationId, qty = 0 } = intent.kind === 'line' ? intent : {};
  const now = (onHand: number): string => `now ${onHand}`;
  const levels = floor && qty > 0 && (
    <RouteCard from={endOf(floor, fromLocationId, itemId, now)} to={endOf(floor, toLocationId, itemId, now)} />
  );
  return <ChangeCard changeId={changeId} title={title} end={<UndoButton changeId={changeId} />} below={levels} />;
}
