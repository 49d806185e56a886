import { peopleApi } from '@fieldops/domain/api/people';
import { nameOf } from '@fieldops/domain/people';
import { type ReactElement, useState } from 'react';
import { type PickerOption, SearchPicker } from '@/components/search-picker';
import { useServerList } from '@/hooks/use-server';

interface PersonPickerProps {
  siteId: string;
  onPick(person: PickerOption): void;
  onClose(): void;
}

/** Unlike the assignee picker it asks for no skill, as supervisors move stock too. */
export function PersonPicker({ siteId, ...picker }: PersonPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useServerList(peopleApi.list, { query: { siteId, search } }, ({ users }) =>
    users.map((person) => ({ id: person.id, title: nameOf(person) })),
  );
  return <SearchPicker {...picker} title="Choose a person" list={list} onSearch={setSearch} />;
}
