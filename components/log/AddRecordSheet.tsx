import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { IconTile } from '@/components/common/Tile';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { useOpenLogEditor } from '@/hooks/log/useLog';
import { LOG_RECORD_TYPES } from '@/services/log/logFilter';

export const RECORD_TYPE_APPEARANCE = {
  practice: { icon: 'flag', tone: 'accent' },
  match: { icon: 'emoji-events', tone: 'info' },
  grading: { icon: 'workspace-premium', tone: 'warning' },
} as const;

export function AddRecordSheet({ control }: { control: OverlayControl }) {
  const { t } = useTranslation();
  const openEditor = useOpenLogEditor();
  return (
    <BottomSheet title={t('log.addTitle')} control={control}>
      <ScrollView alwaysBounceVertical={false}>
        <RowGroup>
          {LOG_RECORD_TYPES.map((recordType) => (
            <ListRow
              key={recordType}
              leading={<IconTile {...RECORD_TYPE_APPEARANCE[recordType]} />}
              title={t(`${recordType}.newTitle`)}
              subtitle={t(`log.addDetail.${recordType}`)}
              onPress={() => control.closeOverlay(() => openEditor({ recordType }))}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </BottomSheet>
  );
}
