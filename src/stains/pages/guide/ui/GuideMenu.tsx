import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ErrorNotice } from '@/components/common/Notice';
import { useSheetDismissal } from '@/components/hooks/useSheetDismissal';
import { FavouriteButton } from '@/stains/components/FavouriteButton';
import { Sheet } from '@/stains/components/Sheet';
import { useShareGuide } from '@/stains/hooks/device/useShareGuide';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { listSkippedAgents } from '@/stains/rules/case-log.rule';
import { getCaseAnswers } from '@/stains/rules/guide-refit.rule';

interface GuideMenuProps {
  stainCase: Case;
  stain: StainEntry;
  onStop: () => void;
}

/** The confirmation replaces the menu in one sheet: iOS cannot open a modal while another closes. */
export function GuideMenu({ stainCase, stain, onStop }: GuideMenuProps) {
  const { t } = useTranslation();
  const shareMutation = useShareGuide();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const draft = stainCase.givenAnswers;
  const closeSheet = () => setIsOpen(false);
  const { closeAndRun, handleDismiss } = useSheetDismissal(closeSheet);

  function openMenu() {
    setIsConfirmingStop(false);
    setIsOpen(true);
  }

  function shareGuide() {
    shareMutation.mutate(
      {
        stain,
        draft,
        answers: getCaseAnswers(stainCase),
        skippedAgents: listSkippedAgents(stainCase),
      },
      { onError: openMenu }
    );
  }

  const confirmationButtons = (
    <>
      <ActionButton variant="danger" label={t('guide.stopConfirm')} onPress={onStop} />
      <ActionButton
        variant="plain"
        size="small"
        label={t('guide.keepGoing')}
        onPress={closeSheet}
      />
    </>
  );

  return (
    <>
      <View className="-mr-3">
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal-circle-outline"
          label={t('guide.menu')}
          onPress={openMenu}
        />
      </View>
      <Sheet
        visible={isOpen}
        title={t(isConfirmingStop ? 'guide.stopTitle' : 'guide.menu')}
        onClose={closeSheet}
        onDismiss={handleDismiss}
        footer={isConfirmingStop && confirmationButtons}
      >
        {isConfirmingStop ? (
          <AppText color="muted">{t('guide.stopText')}</AppText>
        ) : (
          <>
            <FavouriteButton variant="row" draft={draft} />
            <ListRow
              leading={<IconTile icon="share-outline" />}
              title={t('share.guide')}
              trailing={false}
              onPress={() => closeAndRun(shareGuide)}
            />
            {shareMutation.isError && <ErrorNotice text={t('share.failed')} />}
            <ListRow
              leading={<IconTile icon="stop-circle-outline" color="danger" />}
              title={t('guide.stop')}
              trailing={false}
              onPress={() => setIsConfirmingStop(true)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
