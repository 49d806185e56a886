import type { TaskType } from '@fieldops/domain/tasks/task';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Tabs: undefined;
  Work: { taskId: string };
  Count: { taskId: string };
  Pickup: { taskId: string };
  Delivery: { taskId: string };
  Proof: { taskId: string; kind: 'delivered' | 'failed' };
  Lookup: { itemId?: string };
  Changes: undefined;
  TaskForm: { siteId: string; taskId?: string };
  TaskDetail: { taskId: string };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The screen that runs each type of task. */
export const TASK_ROUTES = {
  move: 'Work',
  putaway: 'Work',
  pick: 'Work',
  reconcile: 'Count',
  pickup: 'Pickup',
  delivery: 'Delivery',
} as const satisfies Record<TaskType, keyof Routes>;
