import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACE, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon, IconTile } from './icon';
import { Words } from './words';

export function Card({
  children,
  glow,
  style,
}: {
  children: ReactNode;
  glow?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}>
      {glow && (
        <LinearGradient
          colors={[colors.card, colors.fill, colors.card]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.glow}
        />
      )}
      {children}
    </View>
  );
}

/** Lays its children side by side. */
export function Across({ children, wrap }: { children: ReactNode; wrap?: boolean }): ReactElement {
  return <View style={[styles.across, wrap && { flexWrap: 'wrap', gap: 6 }]}>{children}</View>;
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  end?: ReactNode;
  children?: ReactNode;
  onPress?(): void;
}

/** One entry of a card: an icon, two lines of text, and something at the end. */
export const Row = memo(function Row({ title, detail, icon, tone, end, children, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <Words kind="strong">{title}</Words>
        {detail ? <Words kind="small">{detail}</Words> : null}
        {children}
      </View>
      {end ?? (onPress && <Icon name="chevron-forward" />)}
    </>
  );
  if (!onPress) return <View style={styles.across}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.across, { minHeight: SPACE.target }, pressed && { opacity: 0.55 }]}
    >
      {content}
    </Pressable>
  );
});

export const Pill = memo(function Pill({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tint(useColors()[tone]) }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Words kind="tag" tone={tone}>
        {label}
      </Words>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: SPACE.radius, borderWidth: 1, padding: 14, gap: SPACE.gap },
  glow: { position: 'absolute', top: -1, left: 20, right: 20, height: 1 },
  across: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  text: { flex: 1, gap: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
