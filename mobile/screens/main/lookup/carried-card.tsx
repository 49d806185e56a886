import { describeClaims, type FreeMoveDraft, type Load } from '@fieldops/domain/flows/free-move-flow';
import { claimsAtRisk, type Floor, suggestBins } from '@fieldops/domain/stock/floor';
import { totalUnits } from '@fieldops/domain/stock/transfers';
import { goods } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across, Card, Pill, Row } from '@/components/card';
import { Stepper } from '@/components/stepper';
import { Words } from '@/components/words';
import { confirm } from '@/stores/confirm';
import { FREE_MOVE } from '@/stores/drafts';
import { inTurn } from '@/stores/steps';

interface CarriedProps {
  draft: FreeMoveDraft;
  active: Load;
  floor: Floor;
  onQuantity(qty: number): void;
  onKeypad(): void;
}

const OTHERS_SHOWN = 5;

export function CarriedCard({
  draft,
  active: { itemId, qty },
  floor,
  onQuantity,
  onKeypad,
}: CarriedProps): ReactElement {
  const [reported, setReported] = useState(false);
  const { sourceId, carried } = draft;
  const onHand = floor.onHand(sourceId, itemId);
  const claims = floor.claimsOn(sourceId, itemId);
  const suggested = suggestBins(floor, { itemId, units: totalUnits(carried), nearId: sourceId, exceptIds: [sourceId] });
  const report = (): void =>
    inTurn(FREE_MOVE, async () => {
      await confirm({ kind: 'shortfall', locationId: sourceId, itemId }, floor.siteId);
      setReported(true);
    });
  return (
    <Card>
      <Row
        title={floor.item(itemId)?.name ?? ''}
        end={<Button kind="plain" label="All" onPress={() => onQuantity(onHand)} />}
      />
      <Stepper qty={qty} note={`${onHand} → ${onHand - qty} in this bin`} onQuantity={onQuantity} onKeypad={onKeypad} />
      {claims.length > 0 && (
        <Words tone={claimsAtRisk(floor, sourceId, itemId, qty).length > 0 ? 'warning' : 'muted'}>
          {describeClaims(claims)}
        </Words>
      )}
      {carried.slice(1, 1 + OTHERS_SHOWN).map((load) => (
        <Words key={load.itemId}>With {goods(load.qty, floor.item(load.itemId)?.name ?? '')}</Words>
      ))}
      {carried.length > 1 + OTHERS_SHOWN && <Words>And {carried.length - 1 - OTHERS_SHOWN} more items</Words>}
      {suggested.length > 0 && (
        <Across wrap>
          <Words kind="label">Room in</Words>
          {suggested.map(({ id, code }) => (
            <Pill key={id} tone="accent" label={code} />
          ))}
        </Across>
      )}
      {reported ? (
        <Words kind="small">Your supervisor will hear of it.</Words>
      ) : (
        <Button kind="plain" label="Shelf holds less" onPress={report} />
      )}
    </Card>
  );
}
