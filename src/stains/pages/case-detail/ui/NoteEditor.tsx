import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { Icon } from '@/components/common/Icon';
import { ErrorNotice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import type { NoteDraft } from '@/stains/hooks/cases/useNoteDraft';
import { countCodePoints } from '@/stains/rules/note.rule';

export function NoteEditor({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
  const length = countCodePoints(draft.text);
  const excessLength = length - MAX_NOTE_LENGTH;

  return (
    <Panel className="gap-2 p-4">
      <AppTextInput
        multiline
        aria-label={t('note.label')}
        placeholder={t('note.placeholder')}
        textAlignVertical="top"
        value={draft.text}
        onChangeText={draft.setText}
        className="max-h-40 min-h-[72px] p-0"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-1.5">
          <Icon
            name={draft.isSaved ? 'checkmark-circle' : 'lock-closed-outline'}
            color={draft.isSaved ? 'accent' : 'muted'}
            size={15}
          />
          <AppText size="label" color="muted" className="shrink">
            {t(draft.isSaved ? 'note.saved' : 'note.private')}
          </AppText>
        </View>
        <AppText size="label" color={excessLength > 0 ? 'danger' : 'muted'}>
          {t('note.counter', { length, limit: MAX_NOTE_LENGTH })}
        </AppText>
      </View>
      {excessLength > 0 && <ErrorNotice text={t('note.tooLong', { count: excessLength })} />}
      {draft.hasSaveError && (
        <>
          <SaveErrorNotice />
          <ActionButton
            variant="outline"
            size="small"
            label={t('note.save')}
            onPress={draft.saveText}
          />
        </>
      )}
    </Panel>
  );
}
