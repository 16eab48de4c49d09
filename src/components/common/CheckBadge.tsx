import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { usePalette } from '../hooks/usePalette';
import { getGlyphBoxStyle } from './glyph-box';

/** Marks its parent as selected, at the top right corner. */
export function CheckBadge() {
  const colors = usePalette();
  const scale = useFontScale(1.3);
  return (
    <Ionicons
      aria-hidden
      name="checkmark"
      size={15 * scale}
      color={colors['on-primary']}
      style={[getGlyphBoxStyle(22 * scale), styles.badge, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: -4, top: -4 } });
