import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Label } from '../../components/label';
import { SectionTitle } from '../../components/section-title';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}

export function Note({ children }: { children: string }) {
  return (
    <Label size="caption" tone="muted" className="py-1.5">
      {children}
    </Label>
  );
}

export function Actions({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
}
