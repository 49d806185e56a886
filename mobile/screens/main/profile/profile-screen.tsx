import { peopleApi } from '@fieldops/domain/api/people';
import { plural } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Button, Choices } from '@/components/button';
import { Card, Row } from '@/components/card';
import { Screen } from '@/components/screen';
import { Skeleton, Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { ROLE_WORDS, SKILL_WORDS } from '@/constants/people';
import { useColors } from '@/hooks/use-colors';
import { useServerAction } from '@/hooks/use-server';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { signOut, usePhone } from '@/stores/session';

const THEMES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function ProfileScreen(): ReactElement {
  const { work, entries } = usePhone();
  const [{ theme, serverUrl }, colors] = [usePreferences(), useColors()];
  const update = useServerAction(peopleApi.updateMe);
  const unsent = entries.filter(({ state }) => state === 'waiting' || state === 'parked').length;
  // The web has a name of its own for the thumb's colour when on.
  const thumb = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <Screen title="Profile">
      {work ? (
        <Card glow>
          <Row
            icon="person-outline"
            title={work.me.displayName}
            detail={`${work.me.phone} · ${ROLE_WORDS[work.me.role]}`}
          />
          <Row
            icon="business-outline"
            title="Approved sites"
            detail={work.sites.map(({ name }) => name).join(', ') || 'None yet'}
          />
          <Row
            icon="construct-outline"
            title="Skills"
            detail={work.me.skills.map((skill) => SKILL_WORDS[skill]).join(', ') || 'None yet'}
          />
          <Row
            icon="hand-left-outline"
            title="Available"
            detail="Shows you the open pool"
            end={
              <Switch
                aria-label="Available"
                value={work.me.available}
                {...thumb}
                trackColor={{ true: colors.fill }}
                onValueChange={(available) => update.mutate({ body: { available } })}
              />
            }
          />
        </Card>
      ) : (
        <Skeleton />
      )}
      <Trouble error={update.error} />
      <Words kind="label">Appearance</Words>
      <Choices
        label="Appearance"
        options={THEMES}
        chosen={theme}
        onPress={(chosen) => setPreferences({ theme: chosen })}
      />
      <Card>
        <Row icon="server-outline" title="Server" detail={serverUrl} />
      </Card>
      {unsent > 0 && (
        <Words kind="small">{plural(unsent, 'change')} will stay on this phone until you sign in again.</Words>
      )}
      <Button kind="danger" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
