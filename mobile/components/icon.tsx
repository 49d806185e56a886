import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const Icon = memo(function Icon({
  name,
  tone = 'muted',
  size = 20,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />;
});

export const IconTile = memo(function IconTile({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3.5,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
});
