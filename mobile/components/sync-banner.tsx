import { isStart } from '@fieldops/domain/changes/change';
import { figure, plural } from '@fieldops/domain/words';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { SPACE, tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePhoneLater } from '@/hooks/use-phone-later';
import { useRoutes } from '@/hooks/use-routes';
import type { Progress } from '@/services/mirror';
import { Across, Card } from './card';
import { Icon } from './icon';
import { ProgressBar } from './progress-bar';
import { Words } from './words';

const TROUBLE_WORDS = { offline: 'Offline', server: 'The server is in trouble', storage: 'This phone cannot save' };

const COPY_WORDS = { catalog: 'Copying the catalog', stock: 'Copying bins and stock' };

function CopyProgress({ of, done, total }: Progress): ReactElement {
  return (
    <Card>
      <Words kind="strong">{COPY_WORDS[of]}</Words>
      <ProgressBar label={COPY_WORDS[of]} share={done / total} />
      <Words kind="small">
        {figure(done)} of {plural(total, 'record')}, for scanning with no signal
      </Words>
    </Card>
  );
}

export const SyncBanner = memo(function SyncBanner(): ReactElement | null {
  const { trouble, entries, progress } = usePhoneLater();
  const [colors, routes] = [useColors(), useRoutes()];
  if (progress) return <CopyProgress {...progress} />;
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
});
