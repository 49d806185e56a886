import { Platform } from 'react-native';
import { create } from 'zustand';
import { records } from '@/services/storage';
import { readJson } from '@/services/storage-ports';

export interface Preferences {
  serverUrl: string;
  theme: 'dark' | 'light' | 'system';
  cameraOn: boolean;
  siteId?: string;
  seenNews?: string[];
}

const KEY = 'preferences';
let chosen: Partial<Preferences> = {};

export const usePreferences = create<Preferences>(() => ({
  serverUrl: Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  theme: 'dark',
  cameraOn: true,
}));

export async function loadPreferences(): Promise<void> {
  chosen = (await readJson<Partial<Preferences>>(records, KEY)) ?? {};
  usePreferences.setState(chosen);
}

export function setPreferences(changes: Partial<Preferences>): void {
  chosen = { ...chosen, ...changes };
  usePreferences.setState(changes);
  // On a full disk the choice still holds until the app closes.
  records.write(KEY, JSON.stringify(chosen)).catch(() => undefined);
}
