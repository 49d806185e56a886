import type { Prompt, Verdict } from '@fieldops/domain/flows/verdict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon } from '../icon';
import { Words } from '../words';

export interface NextStepProps {
  prompt: Prompt;
  verdict?: Verdict;
  /** What the last step put on disk, in words. */
  saved?: string;
}

const LOOKS = {
  wrong: { fill: 'errorFill', ink: 'onFill', icon: 'alert-circle' },
  warning: { fill: 'warningFill', ink: 'onFill', icon: 'alert-circle' },
  saved: { fill: 'goodFill', ink: 'onFill', icon: 'checkmark-circle' },
  scan: { fill: 'fill', ink: 'onFill', icon: 'scan-outline' },
  // Quiet, so that it is not taken for the button below it.
  tap: { fill: 'card', ink: 'text', icon: 'arrow-down' },
} as const;

/** Says what to do next, or what was wrong with the last scan. */
export function NextStep({ prompt, verdict, saved }: NextStepProps): ReactElement {
  const colors = useColors();
  const trouble = verdict?.tone === 'right' ? undefined : verdict?.tone;
  const { title, detail } = trouble && verdict ? verdict : prompt;
  const { fill, ink, icon } = LOOKS[trouble ?? (saved ? 'saved' : prompt.byTap ? 'tap' : 'scan')];
  return (
    <View
      role={trouble ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} tone={ink} size={26} />
      <View style={styles.words}>
        {saved && (
          <Words kind="small" tone={ink} numberOfLines={1}>
            {saved}
          </Words>
        )}
        <Words kind="header" tone={ink}>
          {title}
        </Words>
        {detail ? <Words tone={ink}>{detail}</Words> : null}
        {trouble === 'warning' && (
          <Words kind="strong" tone={ink}>
            {prompt.title}
          </Words>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, borderRadius: 18, padding: 14 },
  words: { flex: 1 },
});
