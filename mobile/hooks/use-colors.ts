import { Appearance } from 'react-native';
import { create } from 'zustand';
import { type Colors, PALETTES } from '@/constants/theme';
import { usePreferences } from '@/stores/preferences';

function chosenColors(): Colors {
  const system = Appearance.getColorScheme() === 'light' ? 'light' : 'dark';
  const { theme } = usePreferences.getState();
  return PALETTES[theme === 'system' ? system : theme];
}

// Nearly every component asks, so the system is followed once, here.
const usePalette = create<Colors>(chosenColors);
const follow = (): void => usePalette.setState(chosenColors(), true);
Appearance.addChangeListener(follow);
usePreferences.subscribe(follow);

export function useColors(): Colors {
  return usePalette();
}
