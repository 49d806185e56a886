import type { Item } from '@fieldops/domain/catalog';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import type { Floor } from '@fieldops/domain/stock/floor';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { Words } from '@/components/words';

export function ItemPlaces({
  item,
  floor,
  onBin,
}: {
  item: Item;
  floor: Floor;
  onBin(binId: string): void;
}): ReactElement {
  const places = floor.whereabouts(item.id);
  return (
    <>
      <Words kind="label">Where {item.sku} is</Words>
      <Card>
        {places.length === 0 && <Words kind="small">None is on record at this site.</Words>}
        {places.slice(0, 4 * PAGE_SIZE).map(({ location, qty }) => (
          <Row
            key={location.id}
            title={location.code}
            end={<Words kind="header">{qty}</Words>}
            onPress={() => onBin(location.id)}
          />
        ))}
      </Card>
    </>
  );
}
