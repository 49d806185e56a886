import { isStart } from '@fieldops/domain/changes/change';
import { plural } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { SPACE, tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useRoutes } from '@/hooks/use-routes';
import { usePhone } from '@/stores/session';
import { Across } from './card';
import { Icon } from './icon';
import { Words } from './words';

const TROUBLE_WORDS = { offline: 'Offline', server: 'The server is in trouble', storage: 'This phone cannot save' };

export function SyncBanner(): ReactElement | null {
  const { trouble, entries } = usePhone();
  const [colors, routes] = [useColors(), useRoutes()];
  const count = (state: string): number =>
    entries.filter((entry) => entry.state === state && !isStart(entry.change)).length;
  const parked = entries.filter(({ state }) => state === 'parked').length;
  const parts = [
    trouble && TROUBLE_WORDS[trouble],
    trouble && count('waiting') > 0 && `${plural(count('waiting'), 'change')} waiting`,
    count('refused') > 0 && `${plural(count('refused'), 'change')} refused`,
    parked > 0 && `${plural(parked, 'change')} stuck`,
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const tone = count('refused') + parked > 0 ? 'error' : 'warning';
  return (
    <Pressable
      role="button"
      onPress={() => routes.navigate('Changes')}
      style={{
        minHeight: SPACE.target,
        justifyContent: 'center',
        borderRadius: 12,
        paddingHorizontal: 14,
        backgroundColor: tint(colors[tone]),
      }}
    >
      <Across>
        <Icon name={trouble ? 'cloud-offline-outline' : 'warning-outline'} tone={tone} />
        <Words kind="strong" tone={tone} style={{ flex: 1 }}>
          {parts.join(' · ')}
        </Words>
        <Icon name="chevron-forward" tone={tone} />
      </Across>
    </Pressable>
  );
}
