import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { getDrawnTechnique } from '@/stains/components/illustration/drawn-technique';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import {
  TechniqueIllustration,
  type TechniqueIllustrationProps,
} from '@/stains/components/illustration/TechniqueIllustration';
import { COLORS } from '@/stains/components/swatch/colors';
import { getFabric } from '@/stains/components/swatch/fabrics';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { FIGURES } from '@/stains/components/swatch/figures';
import { ITEM_WEAVES, MATERIAL_WEAVES } from '@/stains/components/swatch/weaves';
import {
  COLOR_CODES,
  ITEM_CODES,
  TECHNIQUES,
  type Technique,
} from '@/stains/interfaces/codes.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import { content } from '../../content/support/bundled-content';
import { createServicesWithCase, launchOnCase } from '../../support/app-cases';
import { pressButton } from '../../support/app-driver';

const BLOT: Blot = { color: '#8E1F3F', shape: 'spill' };
const DRYING_TECHNIQUES: Technique[] = ['air_dry', 'dry_flat', 'fan_dry', 'tumble_dry'];
const WETTING_TECHNIQUES: Technique[] = ['rinse', 'soak', 'hand_wash', 'machine_wash'];
const MAX_PATH_COUNT = 20;
const GLOVE_PROPS = { fill: COLORS.yellow, stroke: COLORS.yellowDark };

function renderIllustration(props: Partial<TechniqueIllustrationProps>) {
  render(
    <TechniqueIllustration
      technique="blot"
      item="washable"
      material="cotton"
      color={null}
      blot={BLOT}
      height={160}
      {...props}
    />
  );
}

function hasShape(props: { d?: string; fill?: string; stroke?: string }): boolean {
  return screen.UNSAFE_queryAllByProps(props).length > 0;
}

describe('TechniqueIllustration', () => {
  it.each(TECHNIQUES.filter(technique => !DRYING_TECHNIQUES.includes(technique)))(
    'draws %s with the stain colour for every item',
    technique => {
      const itemsWithoutStain = ITEM_CODES.filter(item => {
        renderIllustration({ technique, item });
        return !hasShape({ fill: BLOT.color });
      });
      expect(itemsWithoutStain).toEqual([]);
    }
  );

  it.each(DRYING_TECHNIQUES)('draws %s without the stain for every item', technique => {
    const itemsWithStain = ITEM_CODES.filter(item => {
      renderIllustration({ technique, item });
      return hasShape({ fill: BLOT.color });
    });
    expect(itemsWithStain).toEqual([]);
  });

  it.each(TECHNIQUES)('keeps %s within the path limit for the most detailed item', technique => {
    renderIllustration({ technique, item: 'soft_toy', color: 'dark' });
    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  });

  it.each(ITEM_CODES)('draws the %s figure in its spot test', item => {
    renderIllustration({ technique: 'spot_test', item });
    expect(hasShape({ d: FIGURES[item].outlinePath })).toBe(true);
  });

  it.each([
    ['wool', 'sweater'],
    ['denim', 'jeans'],
    ['upholstery_removable_cover', 'cushion_cover'],
  ] as const)('draws washable %s as the %s figure', (material, figureName) => {
    renderIllustration({ technique: 'spot_test', material });
    expect(hasShape({ d: FIGURES[figureName].outlinePath })).toBe(true);
  });

  it('draws the close-up of a wool carpet with the carpet weave', () => {
    renderIllustration({ item: 'carpet', material: 'wool' });
    expect(hasShape({ d: ITEM_WEAVES.carpet.weavePath })).toBe(true);
  });

  it('is hidden from screen readers', () => {
    renderIllustration({});
    const illustration = screen.getByTestId('technique-illustration', {
      includeHiddenElements: true,
    });
    expect(isHiddenFromAccessibility(illustration)).toBe(true);
  });
});

describe('rubber gloves', () => {
  const awayTechniques = Object.values(content.awayAdvice)
    .flatMap(advice => [advice, advice.withoutWater ?? advice])
    .map(advice => advice.technique);

  it.each(['blot', 'sponge'] as const)('are drawn for %s at home', technique => {
    renderIllustration({ technique });
    expect(hasShape(GLOVE_PROPS)).toBe(true);
  });

  it.each([...new Set(awayTechniques)])('are not drawn for %s away from home', technique => {
    renderIllustration({ technique, isAwayFromHome: true });
    expect(hasShape(GLOVE_PROPS)).toBe(false);
  });

  it('are not drawn in the sheet "Not at home?"', async () => {
    await launchOnCase(await createServicesWithCase());
    await pressButton(/Not at home/);
    const sheetIllustration = screen.UNSAFE_getByType(IllustrationPanel);
    expect(sheetIllustration.findAllByProps(GLOVE_PROPS)).toHaveLength(0);
  });
});

describe('getDrawnTechnique', () => {
  it.each(['upholstery', 'carpet', 'mattress'] as const)(
    'returns no wetting technique for %s',
    item => {
      const drawnTechniques = TECHNIQUES.map(technique =>
        getDrawnTechnique(technique, item, 'cotton')
      );
      expect(drawnTechniques.filter(technique => WETTING_TECHNIQUES.includes(technique))).toEqual(
        []
      );
    }
  );

  it.each(['air_dry', 'tumble_dry'] as const)('replaces %s with dry_flat for wool', technique => {
    expect(getDrawnTechnique(technique, 'washable', 'wool')).toBe('dry_flat');
  });

  it('keeps every technique for washable cotton', () => {
    expect(TECHNIQUES.map(technique => getDrawnTechnique(technique, 'washable', 'cotton'))).toEqual(
      TECHNIQUES
    );
  });
});

describe('FabricSwatch', () => {
  it.each(ITEM_CODES.filter(item => item !== 'washable'))('draws the %s figure', item => {
    render(<FabricSwatch item={item} />);
    expect(hasShape({ d: FIGURES[item].outlinePath })).toBe(true);
  });

  it.each(COLOR_CODES)('replaces the default fill when color is %s', color => {
    render(<FabricSwatch material="linen" color={color} />);
    expect(hasShape({ fill: getFabric('washable', 'linen', color).color })).toBe(true);
    expect(hasShape({ fill: MATERIAL_WEAVES.linen.color })).toBe(false);
  });

  it('draws the polycotton weave', () => {
    render(<FabricSwatch material="polycotton" />);
    expect(hasShape({ d: MATERIAL_WEAVES.polycotton.weavePath })).toBe(true);
  });
});
