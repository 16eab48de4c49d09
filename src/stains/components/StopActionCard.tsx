import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Technique } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getFirstAid } from '@/stains/rules/stain.rule';
import type { StopAction } from '@/stains/rules/stop-action.rule';
import { TechniqueIllustration } from './illustration/TechniqueIllustration';

const TECHNIQUE_BY_ACTION: Record<Exclude<StopAction, 'immediate_action'>, Technique> = {
  rinse_off: 'rinse',
  sponge_off: 'sponge',
  remove_powder: 'brush',
  blot_dry: 'blot',
  sponge_out_product: 'sponge',
  blot_up_product: 'blot',
};

interface StopActionCardProps {
  stainCase: Case;
  stain: StainEntry;
  action: StopAction;
  overline: string;
  isIllustrated: boolean;
}

export function StopActionCard({
  stainCase: { item, material, color },
  stain,
  action,
  overline,
  isIllustrated,
}: StopActionCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const firstAid = getFirstAid(useContent(), stain, item);
  const { text, technique } =
    action === 'immediate_action'
      ? { text: firstAid.immediateAction[language], technique: firstAid.technique }
      : { text: t(`stop.actions.${action}`), technique: TECHNIQUE_BY_ACTION[action] };

  return (
    <View className="gap-2 rounded-card border border-header-control bg-header p-4">
      {isIllustrated && (
        <View className="items-center">
          <TechniqueIllustration
            isOnHeader
            technique={technique}
            item={item}
            material={material}
            color={color}
            blot={stain.blot}
            height={isCompact ? 72 : 124}
          />
        </View>
      )}
      <Overline color="lime" text={overline} />
      <AppText size="lead" weight="bold" color="on-header">
        {insertNoBreakSpaces(text)}
      </AppText>
    </View>
  );
}
