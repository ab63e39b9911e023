import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SPACING } from '@/components/theme/metrics';

type StatsCardProps = { title: string; action?: ReactNode; query: QueryState; children: ReactNode };

export function StatsCard({ title, action, query, children }: StatsCardProps) {
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} action={action} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
});
