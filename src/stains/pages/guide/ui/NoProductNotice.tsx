import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { lowercaseFirst } from '@/helpers/text.helper';
import type { Case } from '@/stains/interfaces/case.interface';
import { findProductToBuy } from '@/stains/rules/guide-supplies.rule';

/** Says what to buy. Renders nothing while the guide has a product to treat the stain with. */
export function NoProductNotice({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const agent = findProductToBuy(stainCase);
  if (agent === null) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="cart-outline"
      title={t('supplies.noProductTitle')}
      text={t('supplies.noProductText', { product: lowercaseFirst(t(`agents.${agent}`)) })}
    />
  );
}
