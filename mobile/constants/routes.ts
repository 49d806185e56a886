import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Tabs: undefined;
  Work: { taskId: string };
  Count: { taskId: string };
  Lookup: { itemId?: string };
  Changes: undefined;
  TaskForm: { siteId: string; taskId?: string };
  TaskDetail: { taskId: string };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
