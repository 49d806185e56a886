import { diallable } from '@fieldops/domain/flows/delivery-flow';
import type { Point } from '@fieldops/domain/geo';
import { openURL } from 'expo-linking';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Across, Card, Row } from '@/components/card';
import { PlaceMap } from '@/components/place-map';
import { Words } from '@/components/words';
import { openDirections } from '@/services/directions';

interface PlaceCardProps {
  name: string;
  address: string;
  point: Point;
  phone?: string | null;
  children?: ReactNode;
}

/** Where to go. The address and Navigate do not depend on the map. */
export function PlaceCard({ name, address, point, phone = null, children }: PlaceCardProps): ReactElement {
  const [failure, setFailure] = useState<string>();
  const number = diallable(phone);
  const handOff = (opening: Promise<unknown>, app: string): void => {
    setFailure(undefined);
    opening.catch(() => setFailure(`This device has no ${app} to open.`));
  };
  const { lat, lng } = point;
  return (
    <Card glow>
      <Row icon="location-outline" title={name}>
        {address ? <Words selectable>{address}</Words> : null}
        {phone ? (
          <Words selectable kind="small">
            {phone}
          </Words>
        ) : null}
      </Row>
      <PlaceMap pins={[{ id: 'place', lat, lng, title: name }]} />
      {children}
      <Across>
        {number && (
          <Button grow kind="plain" label="Call" onPress={() => handOff(openURL(`tel:${number}`), 'dialler')} />
        )}
        <Button
          grow
          kind="plain"
          label="Navigate"
          onPress={() => handOff(openDirections(point, address || name), 'maps app')}
        />
      </Across>
      {failure && (
        <Words role="alert" kind="small" tone="error">
          {failure}
        </Words>
      )}
    </Card>
  );
}
