import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { IconTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePlanMove, useSkippedPlan } from '@/hooks/practices/useSkippedPlan';
import type { Practice } from '@/lib/schemas/entities';
import type { PlanMove } from '@/services/practices/schedule';

/** A row for a RowGroup. It offers to move a past plan to the next plan date, or to delete it. */
export function SkippedPlanRow({ practice }: { practice: Pick<Practice, 'id' | 'date'> }) {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const query = usePlanMove();
  const { moveAndClose, deleteAndClose } = useSkippedPlan(practice);
  const move = query.data;
  const title = t('practice.skipped.title');

  return (
    <>
      <ListRow
        icon="event-busy"
        title={title}
        subtitle={t('practice.skipped.detail')}
        onPress={sheet.openOverlay}
      />
      <BottomSheet title={title} control={sheet}>
        <ScrollView alwaysBounceVertical={false}>
          {move ? (
            <RowGroup>
              <MoveRow move={move} onPress={() => sheet.closeOverlay(() => moveAndClose(move))} />
              <ListRow
                leading={<IconTile icon="delete-outline" tone="danger" />}
                title={t('practice.skipped.delete')}
                titleColor="danger"
                trailing={null}
                onPress={() => sheet.closeOverlay(deleteAndClose)}
              />
            </RowGroup>
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollView>
      </BottomSheet>
    </>
  );
}

function MoveRow({ move, onPress }: { move: PlanMove; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDay, formatQuantity, formatTime, joinDetails } = useFormatters();
  const { date, startTime, durationMin } = move.changes;
  return (
    <ListRow
      icon="event-repeat"
      title={t('practice.skipped.move', { date: formatDay(date) })}
      subtitle={joinDetails([
        startTime && formatTime(startTime),
        move.dojoName,
        formatQuantity(durationMin, 'minutes'),
      ])}
      trailing={null}
      onPress={onPress}
    />
  );
}
