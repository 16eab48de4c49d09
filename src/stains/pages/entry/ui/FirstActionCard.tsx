import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import type { Blot, FirstAid } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';

interface FirstActionCardProps {
  firstAid: FirstAid;
  fabric: FabricAnswers;
  blot: Blot;
}

export function FirstActionCard({ firstAid, fabric, blot }: FirstActionCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  return (
    <Panel className="p-2">
      <IllustrationPanel
        technique={firstAid.technique}
        item={fabric.item}
        material={fabric.material}
        color={fabric.color}
        blot={blot}
        height={isCompact ? 80 : 132}
      />
      <View className="gap-2 px-2 pb-2 pt-3">
        <Overline color="accent" text={t('entry.overline')} />
        <AppText size="lead" weight="bold">
          {insertNoBreakSpaces(firstAid.immediateAction[language])}
        </AppText>
      </View>
    </Panel>
  );
}
