import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import { getGeneralStainId } from '@/stains/rules/stain.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

const HAZARD_SIGNS = [
  { sign: 'skin', icon: 'bandage-outline' },
  { sign: 'holes', icon: 'shirt-outline' },
  { sign: 'fumes', icon: 'cloud-outline' },
] as const;

/** Any sign ends the questions: the mark is treated as an unknown chemical. */
export function HazardSigns() {
  const { t } = useTranslation();
  const updateDraft = useTriageDraftStore(state => state.updateDraft);
  const { submitDraft, submitExposure } = useSubmitDraft();

  function reportHazard(isPersonExposed: boolean) {
    updateDraft({ stainId: getGeneralStainId('unknown_chemical') });
    if (isPersonExposed) {
      submitExposure();
    } else {
      submitDraft();
    }
  }

  return (
    <>
      <Notice tone="warning" icon="eye-outline" text={t('observations.hazardHint')} />
      {HAZARD_SIGNS.map(({ sign, icon }) => (
        <ListRow
          key={sign}
          leading={<IconTile icon={icon} color="danger" />}
          title={t(`observations.hazards.${sign}`)}
          onPress={() => reportHazard(sign === 'skin')}
        />
      ))}
    </>
  );
}
