import type { Prompt, Verdict } from '@fieldops/domain/flows/verdict';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Across } from '../card';
import { Icon } from '../icon';
import { Words } from '../words';

/** Says what to scan next, or what was wrong with the last scan. */
export function NextStep({ prompt, verdict }: { prompt: Prompt; verdict?: Verdict }): ReactElement {
  const colors = useColors();
  const trouble = verdict?.tone === 'right' ? undefined : verdict;
  const { title, detail } = trouble ?? prompt;
  const backgroundColor = colors[trouble ? (trouble.tone === 'wrong' ? 'errorFill' : 'warningFill') : 'fill'];
  return (
    <View
      role={trouble ? 'alert' : 'status'}
      aria-live="polite"
      style={{ backgroundColor, borderRadius: 18, padding: 14 }}
    >
      <Across>
        <Icon name={trouble ? 'alert-circle' : 'scan-outline'} tone="onFill" size={26} />
        <View style={{ flex: 1 }}>
          <Words kind="header" tone="onFill">
            {title}
          </Words>
          <Words tone="onFill">{detail}</Words>
          {trouble?.tone === 'warning' && (
            <Words kind="strong" tone="onFill">
              {prompt.title}
            </Words>
          )}
        </View>
      </Across>
    </View>
  );
}
