import type { Language, LocalText } from '@/interfaces/locale.interface';
import { CLEANING_AGENTS } from './codes.interface';

/** Household remedies that no guide uses. Their pages say why. */
export const UNUSED_PRODUCT_IDS = ['chlorine_bleach', 'ammonia', 'salt'] as const;

/** The products that guides use. dry_baking_soda is a second agent of the product baking_soda. */
export const CLEANING_PRODUCT_IDS = CLEANING_AGENTS.filter(agent => agent !== 'dry_baking_soda');
export type CleaningProductId = (typeof CLEANING_PRODUCT_IDS)[number];

export const PRODUCT_IDS = [...CLEANING_PRODUCT_IDS, ...UNUSED_PRODUCT_IDS] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const MARKETS = ['us', 'uk', 'russia'] as const;
export type Market = (typeof MARKETS)[number];

export const PACK_SHAPES = ['bottle', 'jug', 'spray', 'vial', 'tub', 'box', 'bar', 'cube'] as const;
export type PackShape = (typeof PACK_SHAPES)[number];

export interface Pack {
  shape: PackShape;
  /** #RRGGBB */
  color: string;
}

/** The authored part of a product page. product.rule.ts derives its uses and limits. */
export interface Product {
  id: ProductId;
  titles: LocalText;
  /** Rows show the first aliases as the subtitle. */
  aliases: Record<Language, string[]>;
  pack: Pack;
  summary: LocalText;
  /** Where it is sold, with the words of the pack in quotes. */
  packaging: Record<Market, LocalText>;
  /** For an agent, how to handle it. For any other product, why no guide uses it. */
  cautions: LocalText[];
  substituteAdvice: LocalText;
  substituteIds: CleaningProductId[];
}
