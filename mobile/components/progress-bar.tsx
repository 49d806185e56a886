import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
