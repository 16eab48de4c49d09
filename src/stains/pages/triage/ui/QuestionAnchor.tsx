import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TriageQuestion } from '@/stains/interfaces/triage.interface';
import { setScrollTarget, useTriageDraftStore } from '@/stains/store/triage-draft.store';

interface QuestionAnchorProps {
  question: TriageQuestion;
  onScrollRequest: (view: View | null) => void;
  children: ReactNode;
}

/** Calls onScrollRequest when question is the scroll target and Triage is the visible page. */
export function QuestionAnchor({ question, onScrollRequest, children }: QuestionAnchorProps) {
  const viewRef = useRef<View>(null);
  const isScrollTarget = useTriageDraftStore(state => state.scrollTarget === question);

  useFocusEffect(
    useCallback(() => {
      if (isScrollTarget) {
        onScrollRequest(viewRef.current);
        setScrollTarget(null);
      }
    }, [isScrollTarget, onScrollRequest])
  );

  // The padding is the gap below the header after a scroll. The margin offsets it in the layout.
  const marginClass = question === 'cause' ? '-mt-4' : '-mt-2';
  return (
    <View className={`gap-3 pt-2 ${marginClass}`} ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
