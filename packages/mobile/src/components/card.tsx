import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...view }: ViewProps) {
  return (
    <View className={`rounded-xl border border-edge bg-card px-4 py-2 ${className}`} {...view} />
  );
}
