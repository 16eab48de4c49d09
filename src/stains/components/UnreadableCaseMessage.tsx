import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { DeleteCaseSheet } from './DeleteCaseSheet';
import { SwatchMessage } from './SwatchMessage';

export function UnreadableCaseMessage({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closePage() {
    // A repeated deletion must not close the page below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SwatchMessage
      icon="alert-circle"
      title={t('caseDetail.unreadableTitle')}
      text={t('caseDetail.unreadableText')}
    >
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label={t('caseDetail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteCaseSheet
        visible={isConfirming}
        caseId={caseId}
        onDeleted={closePage}
        onClose={() => setIsConfirming(false)}
      />
    </SwatchMessage>
  );
}
