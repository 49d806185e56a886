import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE, tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Card } from './card';
import { Words } from './words';

interface Figure {
  label: string;
  value: string;
  chosen?: boolean;
  onPress?(): void;
}

function Cell({ label, value, chosen, onPress, first }: Figure & { first: boolean }): ReactElement {
  const colors = useColors();
  const style = [styles.cell, !first && { borderLeftWidth: 1, borderColor: colors.border }];
  const words = (
    <>
      <Words kind="header" centred tone={chosen ? 'accent' : 'text'}>
        {value}
      </Words>
      <Words kind="small" centred tone={chosen ? 'accent' : 'muted'}>
        {label}
      </Words>
    </>
  );
  if (!onPress) return <View style={style}>{words}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      aria-selected={chosen}
      onPress={onPress}
      style={({ pressed }) => [style, (chosen || pressed) && { backgroundColor: tint(colors.accent) }]}
    >
      {words}
    </Pressable>
  );
}

/** A few figures side by side. */
export function FiguresCard({ figures, glow }: { figures: Figure[]; glow?: boolean }): ReactElement {
  return (
    <Card glow={glow} style={styles.card}>
      {figures.map((figure, index) => (
        <Cell key={figure.label} {...figure} first={index === 0} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACE.gap },
  cell: { flex: 1, minHeight: SPACE.target, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
