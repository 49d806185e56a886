import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/button';
import { Card, Row } from '@/components/card';
import { Field } from '@/components/field';
import type { PickerOption } from '@/components/search-picker';
import { Sheet } from '@/components/sheet';
import { dayOption } from './stock-filter';

const DAYS_LISTED = 7;

export function DayPicker({ onPick, onClose }: { onPick(day: PickerOption): void; onClose(): void }): ReactElement {
  const [date, setDate] = useState('');
  const [error, setError] = useState<string>();
  const days = Array.from({ length: DAYS_LISTED }, (_, daysAgo) => dayOption(daysAgo));
  const pickTyped = (): void => {
    const id = z.iso.date().safeParse(date.trim()).data;
    if (id) onPick({ id, title: id });
    else setError(`Write the date like ${dayOption(0).id}`);
  };
  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <Card>
        {days.map((day) => (
          <Row key={day.id} title={day.title} onPress={() => onPick(day)} />
        ))}
      </Card>
      <Field
        label="Another day"
        placeholder="YYYY-MM-DD"
        value={date}
        error={error}
        onChangeText={setDate}
        onSubmitEditing={pickTyped}
      />
      <Button kind="plain" label="Show that day" onPress={pickTyped} />
    </Sheet>
  );
}
