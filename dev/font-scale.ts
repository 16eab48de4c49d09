import { Dimensions } from 'react-native';
import typeScale from '@/constants/type-scale.json';

/** Emulates the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  const rules = Object.entries(typeScale).map(([name, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    const declarations = `font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px`;
    return `body .text-${name} { ${declarations} }`;
  });
  const styleElement = document.createElement('style');
  styleElement.textContent = rules.join('\n');
  document.head.appendChild(styleElement);

  // react-native-web creates a new window object with fontScale 1 on each resize.
  const overrideFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
}
