import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useKeyboardScroll } from '@/components/hooks/useKeyboardScroll';
import { BottomInset } from '@/components/layout/BottomInset';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { CaseLoader } from '@/stains/components/CaseLoader';
import { ExposureNotice } from '@/stains/components/ExposureNotice';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { useNoteDraft } from '@/stains/hooks/cases/useNoteDraft';
import { useOptionalContent } from '@/stains/providers/ContentProvider';
import { CaseOverview } from './ui/CaseOverview';
import { ContinueFooter } from './ui/ContinueFooter';
import { DeleteCaseButton } from './ui/DeleteCaseButton';
import { LinkedCases } from './ui/LinkedCases';
import { NoteEditor } from './ui/NoteEditor';
import { PhotoSection } from './ui/PhotoSection';
import { ProgressSection } from './ui/ProgressSection';
import { UnsavedNoteGuard } from './ui/UnsavedNoteGuard';

function CaseDetail({ stainCase, timer }: CaseWithTimer) {
  const { t } = useTranslation();
  const hasContent = useOptionalContent() !== null;
  const noteDraft = useNoteDraft(stainCase);
  const scrollRef = useKeyboardScroll();
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  // Runs after UnsavedNoteGuard has unmounted, so that the note of a deleted case cannot block it.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton />}
        title={t('caseDetail.title')}
        trailing={<DeleteCaseButton caseId={stainCase.id} onDeleted={() => setIsDeleted(true)} />}
      />
      <ScreenScroll ref={scrollRef}>
        {stainCase.humanExposure && <ExposureNotice isConfirmed />}
        <CaseOverview stainCase={stainCase} timer={timer} />
        <LinkedCases stainCase={stainCase} />
        {stainCase.guide && <ProgressSection stainCase={stainCase} guide={stainCase.guide} />}
        <SectionHeading title={t('caseDetail.photoAndNote')} />
        <PhotoSection stainCase={stainCase} onBeforePick={noteDraft.saveText} />
        <NoteEditor draft={noteDraft} />
      </ScreenScroll>
      {/* Precedes ContinueFooter, so that its effects see a discarded note first. */}
      {!isDeleted && <UnsavedNoteGuard draft={noteDraft} />}
      {hasContent ? (
        <ContinueFooter stainCase={stainCase} timer={timer} noteDraft={noteDraft} />
      ) : (
        <BottomInset />
      )}
    </Screen>
  );
}

export function CaseDetailPage({ route }: RootPageProps<'CaseDetail'>) {
  const { caseId } = route.params;
  return <CaseLoader caseId={caseId}>{data => <CaseDetail key={caseId} {...data} />}</CaseLoader>;
}
