import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import { HAZARD_SIGNS, type HazardSign } from '@/stains/interfaces/stain-observations.interface';
import { getHazardOverrides } from '@/stains/rules/stain-observations.rule';

const SIGN_ICONS: Record<HazardSign, IconName> = {
  skin: 'bandage-outline',
  holes: 'shirt-outline',
  fumes: 'cloud-outline',
};

/** Any sign ends the questions and submits the draft. */
export function HazardSigns() {
  const { t } = useTranslation();
  const { submitDraft } = useSubmitDraft();
  return (
    <>
      <Notice tone="warning" icon="eye-outline" text={t('observations.hazardHint')} />
      {HAZARD_SIGNS.map(sign => (
        <ListRow
          key={sign}
          leading={<IconTile icon={SIGN_ICONS[sign]} color="danger" />}
          title={t(`observations.hazards.${sign}`)}
          onPress={() => submitDraft(getHazardOverrides(sign))}
        />
      ))}
    </>
  );
}
