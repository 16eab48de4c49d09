import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import type { ColorName } from '@/components/hooks/usePalette';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { SwatchPair } from './swatch/SwatchPair';

interface SwatchMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** The message of an empty list or a missing record. */
export function SwatchMessage({ icon, iconColor = 'header', ...messageProps }: SwatchMessageProps) {
  const swatchSize = useCompactLayout() ? 64 : 124;
  const illustration = (
    <SwatchPair size={swatchSize}>
      <Icon name={icon} color={iconColor} size={swatchSize * 0.4} maxScale={1} />
    </SwatchPair>
  );
  return <IllustratedMessage illustration={illustration} {...messageProps} />;
}
