import type { Language } from '@/interfaces/locale.interface';
import {
  ITEM_CODES,
  MATERIAL_CODES,
  type CleaningAgent,
  type ItemCode,
  type MaterialCode,
} from '@/stains/interfaces/codes.interface';
import {
  CLEANING_PRODUCT_IDS,
  MARKETS,
  type CleaningProductId,
  type Market,
  type ProductId,
} from '@/stains/interfaces/product.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';
import { areAgentsReactive, getAgentRating, isLiquidAgent } from './agent.rule';

const MARKET_BY_COUNTRY: Partial<Record<string, Market>> = {
  US: 'us',
  CA: 'us',
  GB: 'uk',
  IE: 'uk',
  RU: 'russia',
};
const MARKET_BY_LANGUAGE: Record<Language, Market> = { en: 'uk', ru: 'russia' };

/** The fabric that the agent table limits least. */
const WHITE_COTTON: FabricAnswers = {
  item: 'washable',
  material: 'cotton',
  fibres: [],
  color: 'white',
  dryCleanOnly: false,
  delicate: false,
};

/** Where the agent table forbids an agent. */
export interface AgentLimits {
  fabrics: (MaterialCode | 'elastane' | 'delicate')[];
  items: ItemCode[];
  /** Applies to a product that is put on one spot, not to a wash. */
  isForbiddenOnDark: boolean;
  reactiveProductIds: ProductId[];
}

export function isCleaningProduct(productId: ProductId): productId is CleaningProductId {
  return CLEANING_PRODUCT_IDS.some(id => id === productId);
}

/** Returns MARKETS with the one of countryCode first, or else the one of language. */
export function sortMarkets(countryCode: string | null, language: Language): Market[] {
  const localMarket = MARKET_BY_COUNTRY[countryCode ?? ''] ?? MARKET_BY_LANGUAGE[language];
  return [localMarket, ...MARKETS.filter(market => market !== localMarket)];
}

/** After chlorine bleach or ammonia, a guide allows only water. */
function listReactiveProductIds(agent: CleaningAgent): ProductId[] {
  const reactiveIds = CLEANING_PRODUCT_IDS.filter(other => areAgentsReactive(agent, other));
  return isLiquidAgent(agent) ? ['chlorine_bleach', 'ammonia', ...reactiveIds] : reactiveIds;
}

/** Varies one answer at a time, starting from a fabric on which agent is not forbidden. */
export function getAgentLimits(agent: CleaningAgent): AgentLimits {
  const items = ITEM_CODES.filter(
    item => getAgentRating(agent, { ...WHITE_COTTON, item }) === 'forbidden'
  );
  const [allowedItem] = ITEM_CODES.filter(item => !items.includes(item));
  const isForbidden = (answers: Partial<FabricAnswers>) =>
    getAgentRating(agent, { ...WHITE_COTTON, item: allowedItem, ...answers }) === 'forbidden';

  // Denim of unknown fibres counts as elastane, which is listed separately.
  const fabrics: AgentLimits['fabrics'] = MATERIAL_CODES.filter(material =>
    isForbidden({ material, fibres: material === 'denim' ? ['cotton'] : [] })
  );
  if (isForbidden({ fibres: ['elastane'] })) {
    fabrics.push('elastane');
  }
  if (isForbidden({ delicate: true })) {
    fabrics.push('delicate');
  }
  return {
    fabrics,
    items,
    isForbiddenOnDark: isForbidden({ color: 'dark' }),
    reactiveProductIds: listReactiveProductIds(agent),
  };
}
