import { useColorScheme } from 'react-native';
import palette from '@/constants/palette.json';

export type ColorName = keyof typeof palette.light;

/** The current theme's colours, for props that className cannot set. */
export function usePalette(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
