import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { FavouriteButton } from '@/stains/components/FavouriteButton';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { formatItemLabel } from '@/stains/rules/item-label.rule';
import { buildPreviewDraft, evaluatePreview } from '@/stains/rules/preview.rule';
import { getStain } from '@/stains/rules/stain.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import { EntryBody } from './ui/EntryBody';
import { EntryHero } from './ui/EntryHero';

/** From this scroll offset the title of the hero is behind the header, which then repeats it. */
const HERO_TITLE_OFFSET = 72;

export function EntryPage({ route }: RootPageProps<'Entry'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const openTriage = useOpenTriage();
  const missingAgents = usePreferences().data?.missingAgents;
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  // The case of a "Not at home?" reminder, which starting a case replaces.
  const [replacedCaseId, setReplacedCaseId] = useState<string>();
  const { stainId, prefill } = route.params;
  const stain = getStain(content, stainId);

  // Holds no default, so that Triage is pre-filled only with what the user chose.
  const [choices, setChoices] = useState<TriageDraft>({ ...EMPTY_DRAFT, ...prefill, stainId });
  const previewDraft = useMemo(() => buildPreviewDraft(stainId, choices), [stainId, choices]);
  const result = useMemo(
    () => evaluatePreview(content, previewDraft, missingAgents),
    [content, previewDraft, missingAgents]
  );
  const itemLabel = stain.stopCause ? null : formatItemLabel(t, previewDraft);

  return (
    <Screen>
      <ScreenHeader
        aboveHero
        leading={<BackButton />}
        title={isHeroHidden ? stain.titles[language] : undefined}
        subtitle={isHeroHidden ? itemLabel ?? undefined : undefined}
        trailing={result.kind === 'guide' && <FavouriteButton draft={choices} />}
      />
      <ScreenScroll
        onScroll={event => setIsHeroHidden(event.nativeEvent.contentOffset.y > HERO_TITLE_OFFSET)}
        hero={
          <EntryHero
            stain={stain}
            previewDraft={previewDraft}
            chosenMaterial={choices.material}
            result={result}
          />
        }
      >
        <EntryBody
          stain={stain}
          choices={choices}
          previewDraft={previewDraft}
          result={result}
          onChoicesChange={setChoices}
          onCaseCreate={setReplacedCaseId}
        />
      </ScreenScroll>
      <ActionFooter>
        <ActionButton
          label={t(result.kind === 'stop' ? 'entry.record' : 'entry.start')}
          onPress={() => openTriage({ prefill: choices, replacedCaseId })}
        />
      </ActionFooter>
    </Screen>
  );
}
