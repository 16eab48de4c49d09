import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ErrorNotice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { usePalette } from '@/components/hooks/usePalette';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import typeScale from '@/constants/type-scale.json';
import type { NoteDraft } from '@/stains/hooks/cases/useNoteDraft';
import { countCodePoints } from '@/stains/rules/note.rule';

export function NoteEditor({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
  const colors = usePalette();
  const length = countCodePoints(draft.text);
  const excessLength = length - MAX_NOTE_LENGTH;

  return (
    <Panel className="gap-2 p-4">
      <TextInput
        multiline
        aria-label={t('note.label')}
        placeholder={t('note.placeholder')}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={typeScale.body.maxScale}
        textAlignVertical="top"
        value={draft.text}
        onChangeText={draft.setText}
        className="max-h-40 min-h-[72px] p-0 font-onest text-body text-foreground"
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
        <ErrorNotice text={t('common.saveFailed')}>
          <ActionButton
            variant="outline"
            size="small"
            label={t('note.save')}
            onPress={draft.saveText}
          />
        </ErrorNotice>
      )}
    </Panel>
  );
}
