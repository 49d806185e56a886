import type { ReactElement } from 'react';
import { Button } from './button';
import { Card, Row } from './card';

export function NoCamera({ advice, onAllow }: { advice: string; onAllow(): void }): ReactElement {
  return (
    <Card>
      <Row icon="videocam-off-outline" tone="warning" title="No camera" detail={advice} />
      <Button kind="plain" label="Allow the camera" onPress={onAllow} />
    </Card>
  );
}
