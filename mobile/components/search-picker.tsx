import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { ServerList } from '@/hooks/use-server';
import { Button } from './button';
import { Card, Row } from './card';
import { Field } from './field';
import { ScanButton } from '@/components/scanner/scan-button';
import { Sheet } from './sheet';
import { Empty, Skeleton, Trouble } from './states';

// Long enough that a hardware scanner's burst of keys makes one request.
const TYPING_PAUSE_MS = 200;

export interface PickerOption {
  id: string;
  title: string;
  detail?: string;
  /** The quantity that a scanned label carried. */
  qty?: number;
}

interface SearchPickerProps<Option> {
  title: string;
  placeholder?: string;
  list: ServerList<Option>;
  onSearch(search: string): void;
  /** Turns scanning on. Rejects with a message that is fit to show. */
  resolve?(code: string): Promise<Option>;
  onPick(option: Option): void;
  onClose(): void;
  /** Shown above the results, for a choice such as "none". */
  children?: ReactNode;
}

export function SearchPicker<Option extends PickerOption>({
  title,
  placeholder = 'Type a name',
  list,
  onSearch,
  resolve,
  onPick,
  onClose,
  children,
}: SearchPickerProps<Option>): ReactElement {
  const [text, setText] = useState('');
  const scan = useMutation({ mutationFn: resolve });
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  function read(code: string): void {
    if (resolve && code.trim()) scan.mutate(code, { onSuccess: (option) => onPick(option) });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        label="Search"
        autoFocus
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={200}
        placeholder={resolve ? 'Type, or scan a label' : placeholder}
        value={text}
        error={scan.error?.message}
        onChangeText={(typed) => {
          setText(typed);
          scan.reset();
        }}
        onSubmitEditing={({ nativeEvent }) => read(nativeEvent.text)}
      />
      {resolve && <ScanButton onCode={read} />}
      {children}
      <Trouble error={list.error} onRetry={list.retry} />
      {!list.rows && !list.error && <Skeleton />}
      {list.rows?.length === 0 && (
        <Empty icon="search" title="Nothing matches" detail="Check the spelling, or type less." />
      )}
      {!!list.rows?.length && (
        <Card>
          {list.rows.map((option) => (
            <Row key={option.id} title={option.title} detail={option.detail} onPress={() => onPick(option)} />
          ))}
        </Card>
      )}
      {list.more && <Button kind="plain" label="Show more" onPress={list.more} />}
    </Sheet>
  );
}
