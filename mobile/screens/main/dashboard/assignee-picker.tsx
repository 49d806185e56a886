import { peopleApi, type Person } from '@fieldops/domain/api/people';
import { canEnterSite, nameOf } from '@fieldops/domain/people';
import { TASK_TYPES, type TaskType } from '@fieldops/domain/tasks/task';
import { plural } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { Card, Row } from '@/components/card';
import { type PickerOption, SearchPicker } from '@/components/search-picker';
import { useServerList } from '@/hooks/use-server';

interface AssigneePickerProps {
  siteId: string;
  type: TaskType;
  /** False for a task that cannot go back to the pool. */
  pool?: boolean;
  /** Null stands for the open pool. */
  onPick(person: PickerOption | null): void;
  onClose(): void;
}

function optionOf(person: Person): PickerOption {
  return {
    id: person.id,
    title: nameOf(person),
    detail: `Holds ${plural(person.heldTasks, 'task')}${person.available ? '' : ' · Not available'}`,
  };
}

export function AssigneePicker({ siteId, type, pool = true, onPick, onClose }: AssigneePickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useServerList(peopleApi.list, { query: { siteId, search } }, ({ users }) =>
    users
      .filter((person) => canEnterSite(person, siteId) && person.skills.includes(TASK_TYPES[type].skill))
      .map(optionOf),
  );
  return (
    <SearchPicker title="Choose who does it" list={list} onSearch={setSearch} onPick={onPick} onClose={onClose}>
      {pool && (
        <Card>
          <Row
            icon="people-outline"
            title="Open pool"
            detail="The first worker to accept it"
            onPress={() => onPick(null)}
          />
        </Card>
      )}
    </SearchPicker>
  );
}
