import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type ImageErrorEvent } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { BottomInset } from '@/components/layout/BottomInset';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { useServices } from '@/stains/providers/ServicesProvider';

export function CasePhoto({ fileName }: { fileName: string }) {
  const { t } = useTranslation();
  const { photoStorage, logger } = useServices();
  const source = { uri: photoStorage.getPhotoUri(fileName) };
  const isFocused = useIsFocused();
  const [isMissing, setIsMissing] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const closeViewer = () => setIsFullScreen(false);

  function showPlaceholder({ nativeEvent }: ImageErrorEvent) {
    logger.logError('loadPhoto', new Error(String(nativeEvent.error)));
    setIsMissing(true);
  }

  if (isMissing) {
    return (
      <View className="items-center gap-2 rounded-card bg-muted-fill px-4 py-8">
        <Icon name="image-outline" size={36} />
        <AppText size="secondary" color="muted" className="text-center">
          {t('photo.missing')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <AppPressable
        role="button"
        aria-label={t('photo.view')}
        onPress={() => setIsFullScreen(true)}
        className="overflow-hidden rounded-card bg-muted-fill active:opacity-80"
      >
        <Image
          source={source}
          resizeMode="cover"
          className="h-52 w-full"
          onError={showPlaceholder}
        />
        <View className="absolute bottom-2 right-2 rounded-field bg-header p-2">
          <Icon name="expand-outline" color="on-header" size={18} />
        </View>
      </AppPressable>
      <ModalOverlay
        visible={isFullScreen && isFocused}
        label={t('photo.label')}
        onClose={closeViewer}
      >
        <View className="flex-1 bg-header">
          <ScreenHeader
            leading={<IconButton icon="close" label={t('common.close')} onPress={closeViewer} />}
            title={t('photo.label')}
          />
          <Image
            accessible
            aria-label={t('photo.label')}
            source={source}
            resizeMode="contain"
            className="w-full flex-1"
          />
          <BottomInset />
        </View>
      </ModalOverlay>
    </>
  );
}
