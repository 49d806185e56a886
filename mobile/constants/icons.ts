import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TaskStatus, TaskType } from '@fieldops/domain/tasks/task';
import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TASK_LOOKS: Record<TaskType, { icon: IconName; tone: Tone }> = {
  move: { icon: 'swap-horizontal', tone: 'accent' },
  putaway: { icon: 'download-outline', tone: 'good' },
  pick: { icon: 'hand-left-outline', tone: 'blue' },
  reconcile: { icon: 'clipboard-outline', tone: 'warning' },
  pickup: { icon: 'cube-outline', tone: 'blue' },
  delivery: { icon: 'car-outline', tone: 'pink' },
};

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'warning',
  assigned: 'good',
  in_progress: 'accent',
  completed: 'good',
  failed: 'error',
  cancelled: 'muted',
};
