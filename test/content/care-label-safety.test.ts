import {
  FIBRE_CODES,
  type CareLabel,
  type FibreCode,
} from '@/stains/interfaces/care-label.interface';
import { CLEANING_AGENTS, type MaterialCode } from '@/stains/interfaces/codes.interface';
import {
  MATERIAL_CHOICES,
  type FabricAnswers,
  type MaterialChoice,
  type TriageDraft,
} from '@/stains/interfaces/triage.interface';
import { getAgentRating } from '@/stains/rules/agent.rule';
import { findFabricStopReason } from '@/stains/rules/fabric.rule';
import { EMPTY_DRAFT, getDraftAnswers, getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { buildCareLabel } from '../support/answer-builders';
import { getRating, listMaterials } from './support/agent-table';
import { DEFAULT_ANSWERS, listSmallSubsets } from './support/answer-values';
import { distinctStains } from './support/bundled-content';
import { serializeResult } from './support/serialize-result';
import { listViolations } from './support/violations';

const TILES = [null, ...MATERIAL_CHOICES];

/** Returns the fabric of each tile with each label that has fields and up to two fibres. */
function listLabelledFabrics(fields: Partial<CareLabel> = {}) {
  return TILES.flatMap(tile =>
    listSmallSubsets(FIBRE_CODES).map(fibres => {
      const careLabel = buildCareLabel({ fibres, ...fields });
      const fabric = getDraftFabric({ ...EMPTY_DRAFT, material: tile, careLabel });
      return { id: `tile=${tile} fibres=${fibres}`, tile, fibres, fabric };
    })
  );
}

/** True when the rules allow on fabric an agent that is rated N for composition. */
function allowsHarmfulAgent(fabric: FabricAnswers, composition: Partial<FabricAnswers>): boolean {
  const expectedFabric = { ...DEFAULT_ANSWERS, ...composition };
  return CLEANING_AGENTS.some(
    agent =>
      getRating(agent, expectedFabric) === 'N' && getAgentRating(agent, fabric) !== 'forbidden'
  );
}

function serializeDraftResult(draft: Partial<TriageDraft>): string {
  return serializeResult(getDraftAnswers({ ...EMPTY_DRAFT, ...draft }));
}

describe.each<Partial<CareLabel>>([
  {},
  { washInstruction: 'gentle_cycle' },
  { washInstruction: 'hand_wash' },
  { coverCode: 'W' },
])('a label with %j', fields => {
  const fabrics = listLabelledFabrics(fields);

  test('allows no agent that harms one of its fibres', () => {
    expect(
      listViolations(fabrics, ({ fabric, fibres }) => allowsHarmfulAgent(fabric, { fibres }))
    ).toEqual([]);
  });

  test.each<MaterialCode>(['wool', 'silk', 'denim', 'upholstery_removable_cover'])(
    'keeps the limits of the tile %s',
    material => {
      const violations = listViolations(
        fabrics,
        ({ tile, fabric }) => tile === material && allowsHarmfulAgent(fabric, { material })
      );

      expect(violations).toEqual([]);
    }
  );
});

test.each<Partial<CareLabel>>([
  { washInstruction: 'do_not_wash' },
  { washInstruction: 'dry_clean_only' },
  { coverCode: 'S' },
  { coverCode: 'X' },
  { fibres: ['cotton', 'leather'] },
  { fibres: ['suede'] },
  { fibres: ['fur'] },
])('a label with %j always stops', fields => {
  const violations = listViolations(
    listLabelledFabrics(fields),
    ({ fabric }) => findFabricStopReason(fabric) !== 'dry_clean_only'
  );

  expect(violations).toEqual([]);
});

test('a hand-wash label gives a fabric that is never machine-washed: delicate, wool or silk', () => {
  const violations = listViolations(
    listLabelledFabrics({ washInstruction: 'hand_wash' }),
    ({ fabric }) =>
      !fabric.delicate && !listMaterials(fabric).some(code => code === 'wool' || code === 'silk')
  );

  expect(violations).toEqual([]);
});

test.each<FibreCode>(['wool', 'cashmere', 'silk'])(
  'no second fibre removes the stop for delicate %s',
  proteinFibre => {
    const fibresWithoutStop = FIBRE_CODES.filter(fibre => {
      const careLabel = buildCareLabel({ fibres: [proteinFibre, fibre] });
      const fabric = getDraftFabric({ ...EMPTY_DRAFT, delicate: true, careLabel });
      return findFabricStopReason(fabric) === null;
    });

    expect(fibresWithoutStop).toEqual([]);
  }
);

describe.each<Partial<TriageDraft>>([{}, { delicate: true }, { item: 'carpet' }])(
  'with the answers %j',
  answers => {
    test.each<[MaterialChoice, FibreCode[]]>([
      ['cotton', ['cotton']],
      ['linen', ['linen']],
      ['polyester', ['polyester']],
      ['nylon', ['polyamide']],
      ['wool', ['wool']],
      ['wool', ['cashmere']],
      ['silk', ['silk']],
      ['viscose', ['viscose']],
      ['jute', ['jute']],
      ['suede', ['suede']],
      ['polycotton', ['cotton', 'polyester']],
      ['polycotton', ['polyester', 'cotton']],
    ])('the tile %s and a label with %j give the same result', (material, fibres) => {
      const careLabel = buildCareLabel({ fibres });

      const violations = listViolations(
        distinctStains,
        ({ id: stainId }) =>
          serializeDraftResult({ ...answers, stainId, material }) !==
          serializeDraftResult({ ...answers, stainId, careLabel })
      );

      expect(violations).toEqual([]);
    });
  }
);
