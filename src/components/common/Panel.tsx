import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...viewProps }: ViewProps) {
  return (
    <View className={`rounded-card border border-border bg-surface ${className}`} {...viewProps} />
  );
}
