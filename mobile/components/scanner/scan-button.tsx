import { type ReactElement, useState } from 'react';
import { Button } from '../button';
import { Viewfinder } from './viewfinder';

/** Opens the camera in place, for one code. */
export function ScanButton({ onCode }: { onCode(code: string): void }): ReactElement {
  const [open, setOpen] = useState(false);
  if (!open) return <Button kind="plain" label="Scan with the camera" onPress={() => setOpen(true)} />;
  const take = (code: string): void => {
    setOpen(false);
    onCode(code);
  };
  return <Viewfinder wants={() => true} take={take} />;
}
