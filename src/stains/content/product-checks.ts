import {
  createArrayCheck,
  createMemberCheck,
  createNonEmptyArrayCheck,
  createObjectCheck,
  type Check,
} from '@/helpers/value-checks.helper';
import {
  CLEANING_PRODUCT_IDS,
  PACK_SHAPES,
  PRODUCT_IDS,
  type Pack,
  type Product,
  type ProductId,
} from '@/stains/interfaces/product.interface';
import { checkAliases, checkHexColor, checkLocalText } from './record-checks';

const productFieldChecks = {
  titles: checkLocalText,
  aliases: checkAliases,
  pack: createObjectCheck<Pack>({
    shape: createMemberCheck(PACK_SHAPES, 'a PackShape'),
    color: checkHexColor,
  }),
  summary: checkLocalText,
  packaging: createObjectCheck<Product['packaging']>({
    us: checkLocalText,
    uk: checkLocalText,
    russia: checkLocalText,
  }),
  cautions: createNonEmptyArrayCheck(checkLocalText),
  substituteAdvice: checkLocalText,
  substituteIds: createArrayCheck(
    createMemberCheck(CLEANING_PRODUCT_IDS, 'a CleaningAgent with a product page')
  ),
};

function createProductCheck(id: ProductId): Check {
  return createObjectCheck<Product>({ id: createMemberCheck([id], id), ...productFieldChecks });
}

/** Requires exactly one record for each of PRODUCT_IDS, because any supply can link to its page. */
export const checkProducts = createObjectCheck<Record<string, Product>>(
  Object.fromEntries(PRODUCT_IDS.map(id => [id, createProductCheck(id)]))
);
