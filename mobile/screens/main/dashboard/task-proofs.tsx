import type { Proof } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { Words } from '@/components/words';
import { shortTime } from '@/services/times';
import { PlaceFlagPill } from './place-flag-pill';
import { ProofPhoto } from './proof-photo';
import { Section } from './section';
import { pointWords } from './task-words';

const PROOF_LOOKS = {
  name: { detail: 'Received by', icon: 'person-outline', tone: 'good' },
  otp: { detail: 'Checked by the server', icon: 'keypad-outline', tone: 'good' },
  fail_reason: { detail: 'Why it failed', icon: 'close-circle-outline', tone: 'error' },
} as const;

/** A failed delivery can be tried again, so there is a card for each attempt: a photo and what came with it. */
export function TaskProofs({ proofs }: { proofs: readonly Proof[] }): ReactElement | null {
  const photos = proofs.filter(({ kind }) => kind === 'photo').reverse();
  if (photos.length === 0) return null;
  return (
    <Section title="Proof">
      {photos.map((photo) => (
        <Card key={photo.id}>
          <ProofPhoto photoId={photo.value} />
          {proofs.map(
            ({ id, kind, value, capturedAt }) =>
              kind !== 'photo' &&
              capturedAt === photo.capturedAt && <Row key={id} title={value} {...PROOF_LOOKS[kind]} />,
          )}
          <Words kind="small">
            {shortTime(photo.capturedAt)}
            {photo.lat !== null && photo.lng !== null && ` · ${pointWords(photo.lat, photo.lng)}`}
          </Words>
          <PlaceFlagPill flag={photo.flag} />
        </Card>
      ))}
    </Section>
  );
}
