import { View } from 'react-native';
import { TechniqueIllustration, type TechniqueIllustrationProps } from './TechniqueIllustration';

/**
 * A TechniqueIllustration on its panel. height is the panel's preferred height: in a column of
 * bounded height, the panel shrinks to 40 dp before its siblings overflow.
 */
export function IllustrationPanel(props: Omit<TechniqueIllustrationProps, 'isOnHeader'>) {
  return (
    <View
      className="min-h-[40px] shrink items-center overflow-hidden rounded-card bg-illustration-fill py-1"
      style={{ height: props.height }}
    >
      <TechniqueIllustration {...props} />
    </View>
  );
}
