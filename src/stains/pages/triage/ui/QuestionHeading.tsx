import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { StepMarker } from '@/components/common/StepMarker';

interface QuestionHeadingProps {
  stepNumber: number;
  title: string | ReactElement;
}

function QuestionHeadingComponent({ stepNumber, title }: QuestionHeadingProps) {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <StepMarker stepNumber={stepNumber} status="current" />
      <AppText role="heading" size="section" weight="bold" className="flex-1">
        {title}
      </AppText>
    </View>
  );
}

export const QuestionHeading = memo(QuestionHeadingComponent);
