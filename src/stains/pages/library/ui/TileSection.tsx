import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TileGrid, type Tile } from '@/components/common/TileGrid';

/** Fills whole rows at every column count. */
const INITIAL_TILE_COUNT = 6;

interface TileSectionProps {
  title: string;
  expandLabel: string;
  tiles: Tile[];
}

export function TileSection({ title, expandLabel, tiles }: TileSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionHeading title={title} />
      <Panel className="gap-3 px-4 pt-4">
        <TileGrid tiles={isExpanded ? tiles : tiles.slice(0, INITIAL_TILE_COUNT)} />
        <AppPressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-12 flex-row items-center justify-center gap-1.5 border-t border-border active:opacity-60"
        >
          <AppText size="secondary" weight="semibold" color="accent" className="shrink">
            {isExpanded ? t('library.showFewer') : expandLabel}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" size={16} />
        </AppPressable>
      </Panel>
    </>
  );
}
