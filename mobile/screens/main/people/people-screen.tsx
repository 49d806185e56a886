import { peopleApi, type Person } from '@fieldops/domain/api/people';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/button';
import { Field } from '@/components/field';
import { PagedRows } from '@/components/paged-rows';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { useServerList } from '@/hooks/use-server';
import { IssueCodeSheet } from './issue-code-sheet';
import { PersonRow } from './person-row';
import { PersonSheet } from './person-sheet';

export function PeopleScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Person>();
  const [issuing, setIssuing] = useState(false);
  const list = useServerList(peopleApi.list, { query: { search } }, (page) => page.users);
  return (
    <Screen
      title="People"
      subtitle="Those who wait for approval come first"
      action={
        <IconButton
          icon="key-outline"
          label="Issue a sign-in code"
          tone="onFill"
          surface="fill"
          onPress={() => setIssuing(true)}
        />
      }
    >
      <Field
        label="Search people"
        placeholder="Name or phone number"
        inputMode="search"
        value={search}
        onChangeText={setSearch}
      />
      <PagedRows
        list={list}
        empty={
          <Empty icon="people-outline" title="Nobody matches" detail="People appear here once they have signed in." />
        }
        row={(person) => <PersonRow key={person.id} person={person} onPress={() => setEditing(person)} />}
      />
      {editing && <PersonSheet person={editing} onClose={() => setEditing(undefined)} />}
      {issuing && <IssueCodeSheet onClose={() => setIssuing(false)} />}
    </Screen>
  );
}
