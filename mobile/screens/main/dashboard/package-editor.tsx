import { isSameBarcode } from '@fieldops/domain/barcode/reader';
import { ALREADY_ON_TASK } from '@fieldops/domain/tasks/task-input';
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Card, Pill, Row } from '@/components/card';
import { Field } from '@/components/field';
import { ScanButton } from '@/components/scanner/scan-button';
import { Words } from '@/components/words';
import { Section } from './section';
import { type DraftErrors, newPackage, type TaskDraft } from './task-draft';

type Packages = Pick<TaskDraft, 'packages' | 'nextBarcode'>;

interface PackageEditorProps extends Packages {
  errors: DraftErrors;
  /** Takes a function, since a hardware scanner can add two packages between renders. */
  onChange(edit: (current: Packages) => Partial<Packages>): void;
}

export function PackageEditor({ packages, nextBarcode, errors, onChange }: PackageEditorProps): ReactElement {
  const [repeated, setRepeated] = useState<string>();
  const errorAt = (index: number): string | undefined => errors[`lines.${index}.packageBarcode`];

  function add(code: string): void {
    if (!code.trim()) return;
    const listed = (list: Packages['packages']): boolean => list.some(({ barcode }) => isSameBarcode(code, barcode));
    setRepeated(listed(packages) ? `${ALREADY_ON_TASK}: ${code.trim()}` : undefined);
    onChange(({ packages: list }) => ({
      nextBarcode: '',
      packages: listed(list) ? list : [...list, newPackage(code)],
    }));
  }

  return (
    <>
      {packages.length > 0 && (
        <Section title="Packages">
          <Card>
            {packages.map(({ key, barcode, worked }, index) => (
              <Row
                key={key}
                icon="cube-outline"
                title={barcode}
                end={
                  worked ? (
                    <Pill icon="lock-closed-outline" label="Finished" />
                  ) : (
                    <IconButton
                      icon="trash-outline"
                      tone="error"
                      label={`Remove ${barcode}`}
                      onPress={() =>
                        onChange((current) => ({ packages: current.packages.filter((each) => each.key !== key) }))
                      }
                    />
                  )
                }
              >
                {errorAt(index) && (
                  <Words role="alert" kind="small" tone="error">
                    {errorAt(index)}
                  </Words>
                )}
              </Row>
            ))}
          </Card>
        </Section>
      )}
      <Field
        label="Package barcode"
        placeholder="Type, or scan a label"
        autoCapitalize="characters"
        // Keeps the focus for the next scan. react-native-web does not know `submitBehavior`.
        blurOnSubmit={false}
        value={nextBarcode}
        error={repeated ?? errorAt(packages.length) ?? errors.lines}
        onChangeText={(text) => {
          setRepeated(undefined);
          onChange(() => ({ nextBarcode: text }));
        }}
        onSubmitEditing={({ nativeEvent }) => add(nativeEvent.text)}
      />
      {nextBarcode.trim() ? (
        <Button kind="plain" label="Add this package" onPress={() => add(nextBarcode)} />
      ) : (
        <ScanButton onCode={add} />
      )}
    </>
  );
}
