import type { Person } from '@fieldops/domain/api/people';
import { nameOf } from '@fieldops/domain/people';
import { plural } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { Across, Pill, Row } from '@/components/card';
import { ROLE_WORDS } from '@/constants/people';

export function PersonRow({ person, onPress }: { person: Person; onPress(): void }): ReactElement {
  const { active, role, roleRequested, siteIds } = person;
  return (
    <Row
      icon="person-outline"
      tone={active ? 'accent' : 'muted'}
      title={nameOf(person)}
      detail={`${person.phone} · ${plural(person.heldTasks, 'task')}`}
      onPress={onPress}
    >
      <Across wrap>
        <Pill label={ROLE_WORDS[role]} />
        {!active && <Pill label="Deactivated" tone="error" />}
        {active && roleRequested && <Pill label={`Asks to be ${roleRequested}`} tone="warning" />}
        {active && role !== 'admin' && siteIds.length === 0 && <Pill label="No site yet" tone="warning" />}
      </Across>
    </Row>
  );
}
