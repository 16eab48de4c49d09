import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { TextButton } from '@/components/common/TextButton';
import { lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { BulletRow } from '@/stains/components/BulletRow';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listForbiddenStains } from '@/stains/rules/product-stains.rule';
import { getAgentLimits } from '@/stains/rules/product.rule';

const INITIAL_STAIN_COUNT = 5;

export function LimitsPanel({ agent }: { agent: CleaningAgent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const [stainCount, setStainCount] = useState(INITIAL_STAIN_COUNT);
  const { fabrics, items, isForbiddenOnDark, reactiveProductIds } = getAgentLimits(agent);
  const stains = listForbiddenStains(content, agent);

  function renderLimit(kind: 'surfaces' | 'products' | 'stains', names: string[]) {
    const list = names.map(lowercaseFirst).join(', ');
    return (
      names.length > 0 && <BulletRow color="danger" text={t(`product.limits.${kind}`, { list })} />
    );
  }

  return (
    <Panel className="gap-2.5 p-4">
      <Overline color="danger" text={t('product.never')} />
      {renderLimit(
        'products',
        reactiveProductIds.map(id => content.products[id].titles[language])
      )}
      {renderLimit(
        'surfaces',
        fabrics.map(fabric => t(`product.fabrics.${fabric}`))
      )}
      <BulletRow color="danger" text={t('product.limits.dryCleanOnly')} />
      {isForbiddenOnDark && <BulletRow color="danger" text={t('product.limits.dark')} />}
      {renderLimit(
        'surfaces',
        items.map(item => t(`product.items.${item}`))
      )}
      {renderLimit(
        'stains',
        stains.slice(0, stainCount).map(stain => stain.titles[language])
      )}
      {stains.length > stainCount && (
        <TextButton
          icon="chevron-down"
          label={t('product.moreStains', { count: stains.length - stainCount })}
          onPress={() => setStainCount(stains.length)}
        />
      )}
    </Panel>
  );
}
