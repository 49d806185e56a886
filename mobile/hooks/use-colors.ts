import { useColorScheme } from 'react-native';
import { type Colors, PALETTES } from '@/constants/theme';
import { usePreferences } from '@/stores/preferences';

export function useColors(): Colors {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = usePreferences((state) => state.theme);
  return PALETTES[theme === 'system' ? system : theme];
}
