import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import type { FirstAid, StainEntry } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';
import { isHazard } from '@/stains/rules/stain.rule';

interface ImmediateActionCardProps {
  firstAid: FirstAid;
  fabric: FabricAnswers;
  stain: StainEntry;
}

export function ImmediateActionCard({ firstAid, fabric, stain }: ImmediateActionCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  // On a small screen the illustration would push the action for a hazard out of view.
  const isIllustrated = !(isCompact && isHazard(stain));
  return (
    <Panel className="p-2">
      {isIllustrated && (
        <IllustrationPanel
          technique={firstAid.technique}
          item={fabric.item}
          material={fabric.material}
          color={fabric.color}
          blot={stain.blot}
          height={isCompact ? 80 : 132}
        />
      )}
      <View className="gap-2 px-2 pb-2 pt-3">
        <Overline color="accent" text={t('entry.overline')} />
        <AppText size="lead" weight="bold">
          {insertNoBreakSpaces(firstAid.immediateAction[language])}
        </AppText>
      </View>
    </Panel>
  );
}
