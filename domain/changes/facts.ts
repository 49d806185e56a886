import type { Site } from '../catalog';
import type { PlaceFlag } from '../geo';
import type { User } from '../people';
import type { StockView, Transfer } from '../stock/transfers';
import type { Task, TaskStatus } from '../tasks/task';

/** An applied change that an undo points to. */
export interface PastMove {
  actorId: string;
  at: number;
  transfers: Transfer[];
  lineId: string | null;
  undone: boolean;
}

/** All that the rules read. The phone and the server each gather it their own way. */
export interface Facts {
  actor: User;
  site: Site;
  stock: StockView;
  /** When the change happened, on the same clock as `pastMove.at`. */
  at: number;
  task?: Task;
  /** The task was taken from the actor. */
  heldBefore?: boolean;
  pastMove?: PastMove;
  /** An override note given earlier for this task, or today at this site. */
  standingOverride?: string;
}

export interface TimelineStep {
  fromStatus: TaskStatus | null;
  toStatus: TaskStatus;
  note: string | null;
}

export interface Effects {
  transfers: Transfer[];
  /** The task as the change leaves it. */
  task?: Task;
  steps: TimelineStep[];
}

export interface Plan extends Effects {
  flag: PlaceFlag | null;
}
