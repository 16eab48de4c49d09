import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/common/Panel';
import { TextButton } from '@/components/common/TextButton';
import { expandQuestion, updateDraft } from '@/stains/store/triage-draft.store';

function clearCareLabel() {
  updateDraft({ careLabel: null });
  expandQuestion('material');
}

export function CareLabelActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel className="px-4 py-1">
      <TextButton
        icon="pricetag-outline"
        label={t('careLabel.edit')}
        onPress={() => navigation.navigate('CareLabel')}
      />
      <TextButton icon="apps-outline" label={t('careLabel.clear')} onPress={clearCareLabel} />
    </Panel>
  );
}
