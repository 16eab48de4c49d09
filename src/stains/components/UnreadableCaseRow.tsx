import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

export function UnreadableCaseRow({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View className="h-12 w-12 items-center justify-center rounded-field bg-warning-fill">
          <Icon name="alert-circle-outline" color="warning" />
        </View>
      }
      title={t('caseDetail.unreadableRow')}
      subtitle={t('caseDetail.unreadableHint')}
      onPress={() => navigation.navigate('CaseDetail', { caseId })}
    />
  );
}
