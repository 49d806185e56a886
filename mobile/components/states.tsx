import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Button } from './button';
import { Across, Card } from './card';
import { IconTile } from './icon';
import { Words } from './words';

export function Empty({ icon, title, detail }: { icon: IconName; title: string; detail?: string }): ReactElement {
  return (
    <View style={{ alignItems: 'center', gap: SPACE.gap, padding: 32 }}>
      <IconTile name={icon} size={64} />
      <Words kind="header" centred>
        {title}
      </Words>
      {detail ? (
        <Words kind="small" centred>
          {detail}
        </Words>
      ) : null}
    </View>
  );
}

export function Skeleton(): ReactElement {
  const bone = { backgroundColor: useColors().border, borderRadius: 8 };
  return (
    <View role="progressbar" aria-label="Loading" style={{ gap: SPACE.gap }}>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Across>
            <View style={[bone, { width: 44, height: 44 }]} />
            <View style={{ flex: 1, gap: 8 }}>
              <View style={[bone, { width: '70%', height: 14 }]} />
              <View style={[bone, { width: '45%', height: 12 }]} />
            </View>
          </Across>
        </Card>
      ))}
    </View>
  );
}

/** Shows nothing while there is no error. */
export function Trouble({
  error,
  onRetry,
}: {
  error: { message: string } | null | undefined;
  onRetry?(): void;
}): ReactElement | null {
  const borderColor = useColors().error;
  if (!error) return null;
  return (
    <Card style={{ borderColor }}>
      <Words role="alert" tone="error">
        {error.message}
      </Words>
      {onRetry && <Button kind="plain" label="Try again" onPress={onRetry} />}
    </Card>
  );
}
