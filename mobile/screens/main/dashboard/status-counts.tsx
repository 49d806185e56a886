import { STATUS_WORDS, type TaskStatus } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Words } from '@/components/words';
import { SPACE, tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface StatusCountsProps {
  statuses: readonly TaskStatus[];
  counts: Record<TaskStatus, number> | undefined;
  chosen: TaskStatus | undefined;
  glow?: boolean;
  onPress(status: TaskStatus): void;
}

export function StatusCounts({ statuses, counts, chosen, glow, onPress }: StatusCountsProps): ReactElement {
  const colors = useColors();
  return (
    <Card glow={glow} style={styles.card}>
      {statuses.map((status, index) => {
        const on = status === chosen;
        const figure = counts?.[status].toLocaleString() ?? '–';
        return (
          <Pressable
            key={status}
            role="button"
            aria-label={`${STATUS_WORDS[status]}: ${figure}`}
            aria-selected={on}
            onPress={() => onPress(status)}
            style={({ pressed }) => [
              styles.figure,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.border },
              (on || pressed) && { backgroundColor: tint(colors.accent) },
            ]}
          >
            <Words kind="header" tone={on ? 'accent' : 'text'}>
              {figure}
            </Words>
            <Words kind="small" centred tone={on ? 'accent' : 'muted'}>
              {STATUS_WORDS[status]}
            </Words>
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACE.gap },
  figure: { flex: 1, minHeight: SPACE.target, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
