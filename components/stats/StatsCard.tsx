import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';

type StatsCardProps = { title: string; query: QueryState; children: ReactNode };

export function StatsCard({ title, query, children }: StatsCardProps) {
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
