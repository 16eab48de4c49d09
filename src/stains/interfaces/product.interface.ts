import type { Language, LocalText } from '@/interfaces/locale.interface';
import { CLEANING_AGENTS } from './codes.interface';

/** Household remedies that no guide uses. Their pages say why. */
export const UNUSED_PRODUCT_IDS = ['chlorine_bleach', 'ammonia', 'salt'] as const;

export const PRODUCT_IDS = [...CLEANING_AGENTS, ...UNUSED_PRODUCT_IDS] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const MARKETS = ['us', 'uk', 'russia'] as const;
export type Market = (typeof MARKETS)[number];

/** The authored part of a product page. product.rule.ts derives its uses and limits. */
export interface Product {
  id: ProductId;
  titles: LocalText;
  aliases: Record<Language, string[]>;
  summary: LocalText;
  /** Where it is sold and what the pack says. */
  packaging: Record<Market, LocalText>;
  /** For an agent, how to handle it. For an unused product, why no guide uses it. */
  cautions: LocalText[];
  /** What to do without it. */
  substituteAdvice: LocalText;
  substituteIds: ProductId[];
}
