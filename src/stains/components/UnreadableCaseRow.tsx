import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { AlertTile } from './AlertTile';

export function UnreadableCaseRow({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AlertTile />}
      title={t('caseDetail.unreadableRow')}
      subtitle={t('caseDetail.unreadableHint')}
      onPress={() => navigation.navigate('CaseDetail', { caseId })}
    />
  );
}
