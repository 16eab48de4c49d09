import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StepMarker } from '@/components/common/StepMarker';

interface QuestionSectionProps {
  stepNumber: number;
  title: string;
  isAnswered?: boolean;
  error: string | null;
  ref: Ref<View>;
  children: ReactNode;
}

export function QuestionSection({
  stepNumber,
  title,
  isAnswered = false,
  error,
  ref,
  children,
}: QuestionSectionProps) {
  return (
    <View className="gap-3 pt-2" ref={ref} collapsable={false}>
      <SectionHeading
        leading={<StepMarker stepNumber={stepNumber} status={isAnswered ? 'done' : 'current'} />}
        title={title}
      />
      {error !== null && <ErrorNotice text={error} />}
      {children}
    </View>
  );
}
