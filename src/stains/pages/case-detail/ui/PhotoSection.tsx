import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice } from '@/components/common/Notice';
import type { PhotoSource } from '@/interfaces/photo.interface';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import { useAttachPhoto } from '@/stains/hooks/cases/useAttachPhoto';
import { useRemovePhoto } from '@/stains/hooks/cases/useRemovePhoto';
import type { Case } from '@/stains/interfaces/case.interface';
import { CasePhoto } from './CasePhoto';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoSectionProps {
  stainCase: Case;
  /** Awaited before the picker opens, because Android may kill the process behind the camera. */
  onBeforePick: () => Promise<unknown>;
}

export function PhotoSection({ stainCase, onBeforePick }: PhotoSectionProps) {
  const { t } = useTranslation();
  const attachMutation = useAttachPhoto();
  const removeMutation = useRemovePhoto();
  const [openSheet, setOpenSheet] = useState<'source' | 'removal' | null>(null);
  const { id: caseId, photoUri } = stainCase;
  const failure = attachMutation.data?.status === 'failed' ? attachMutation.data.failure : null;
  const closeSheet = () => setOpenSheet(null);
  const pickButtonProps = {
    icon: 'camera-outline',
    disabled: attachMutation.isPending,
    onPress: () => setOpenSheet('source'),
  } as const;

  async function pickPhoto(source: PhotoSource) {
    await onBeforePick();
    attachMutation.mutate({ caseId, previousFileName: photoUri, source });
  }

  return (
    <>
      {photoUri === null ? (
        <ActionButton variant="dashed" size="large" label={t('photo.add')} {...pickButtonProps} />
      ) : (
        <>
          <CasePhoto key={photoUri} fileName={photoUri} />
          <View className="flex-row flex-wrap gap-2">
            <ActionButton
              variant="outline"
              size="small"
              label={t('photo.replace')}
              className="grow"
              {...pickButtonProps}
            />
            <ActionButton
              variant="outline"
              size="small"
              icon="trash-outline"
              label={t('photo.remove')}
              className="grow"
              onPress={() => setOpenSheet('removal')}
            />
          </View>
        </>
      )}
      {failure !== null && (
        <ErrorNotice text={t(`photo.failures.${failure}`)}>
          {failure === 'permission_denied' && <SystemSettingsButton />}
        </ErrorNotice>
      )}
      {attachMutation.isError && <SaveErrorNotice />}
      <PhotoSourceSheet
        visible={openSheet === 'source'}
        onClose={closeSheet}
        onSelect={pickPhoto}
      />
      <ConfirmSheet
        visible={openSheet === 'removal'}
        title={t('photo.removeTitle')}
        text={t('photo.removeText')}
        confirmLabel={t('photo.removeConfirm')}
        mutation={removeMutation}
        onConfirm={() =>
          photoUri !== null &&
          removeMutation.mutate({ caseId, fileName: photoUri }, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
