import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/common/Chip';
import { EditorScreen } from '@/components/common/EditorScreen';
import { Footnote } from '@/components/common/Footnote';
import { SectionLabel } from '@/components/common/SectionHeader';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { DanPicker } from '@/components/gradings/DanPicker';
import { RankCard } from '@/components/gradings/RankCard';
import { useCountdownDescription } from '@/components/gradings/useCountdownDescription';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { useRankEditor } from '@/hooks/gradings/useRank';
import { calculateEligibility } from '@/lib/eligibility';
import type { Rank } from '@/lib/schemas/settings';

export function RankEditorScreen() {
  const { t } = useTranslation();
  const editor = useRankEditor();
  const { currentDan, danDate } = editor.values;
  const setCurrentDan = (dan: number) => editor.setField('currentDan', dan);

  return (
    <EditorScreen title={t('rank.title')} editor={editor}>
      <SectionLabel text={t('rank.currentDan')} />
      <DanPicker label={t('rank.currentDan')} value={currentDan} onChange={setCurrentDan} />
      <Chip text={t('dan.none')} isSelected={currentDan === 0} onPress={() => setCurrentDan(0)} />
      <FieldMessage errorKey={editor.getErrorKey('currentDan')} />
      {currentDan !== 0 && (
        <DateTimeField editor={editor} name="danDate" mode="date" label={t('rank.dateGained')} isOptional />
      )}
      <CountdownPreview currentDan={currentDan} danDate={danDate} />
    </EditorScreen>
  );
}

function CountdownPreview({ currentDan, danDate }: Omit<Rank, 'updatedAt'>) {
  const { t } = useTranslation();
  const { formatDan } = useFormatters();
  const eligibility = calculateEligibility({ currentDan, danDate }, useToday());
  const countdown = useCountdownDescription(eligibility);
  if (currentDan === null) return <Footnote text={t('rank.editorHint')} />;
  if (countdown === null) {
    return <Banner icon="event" message={t('rank.dateQuestion', { dan: formatDan(currentDan) })} />;
  }
  return (
    <>
      <RankCard {...countdown} />
      <Footnote text={t('rank.footnote')} />
    </>
  );
}
