import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Touchable } from '@/components/common/Touchable';
import { JigeikoText } from '@/components/jigeiko/JigeikoText';
import { PartnerTile } from '@/components/jigeiko/PartnerTile';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import { deduplicateBy } from '@/lib/collections';
import type { PracticePageData } from '@/services/practices/findPracticePageData';

const MAX_LISTED_NAME_COUNT = 3;

type JigeikoEntry = PracticePageData['jigeikoEntries'][number];

const hasText = (entry: JigeikoEntry) => entry.advice !== '' || entry.notes !== '';

/** Quotes the partners with advice or notes in full. The others share one line. */
export function PracticeJigeikoSection({
  practice,
  jigeikoEntries,
}: Pick<PracticePageData, 'practice' | 'jigeikoEntries'>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinDetails, joinList } = useFormatters();
  const openList = () => navigation.navigate('JigeikoList', { practiceId: practice.id });

  const quotedEntries = jigeikoEntries.filter(hasText);
  const otherNames = deduplicateBy(
    [...quotedEntries, ...jigeikoEntries],
    (entry) => entry.personId ?? entry.deletedPersonId,
  )
    .filter((entry) => !hasText(entry))
    .map((entry) => entry.personName ?? t('common.deleted'));
  const names = joinList(otherNames.slice(0, MAX_LISTED_NAME_COUNT));
  const hiddenCount = otherNames.length - MAX_LISTED_NAME_COUNT;
  const otherPartnersText = hiddenCount > 0 ? t('practicePage.morePartners', { names, hiddenCount }) : names;

  return (
    <>
      <SectionHeader
        title={joinDetails([t('jigeiko.title'), t('units.partners', { count: practice.partnerCount })])}
        action={<Button variant="text" size="sm" label={t('common.seeAll')} onPress={openList} />}
      />
      <RowGroup>
        {quotedEntries.map((entry) => (
          <QuotedEntryRow key={entry.id} entry={entry} />
        ))}
        {otherNames.length > 0 && (
          <Touchable label={otherPartnersText} onPress={openList} style={styles.row}>
            <AppText color="secondary" style={LAYOUT.fill}>
              {otherPartnersText}
            </AppText>
          </Touchable>
        )}
      </RowGroup>
    </>
  );
}

function QuotedEntryRow({ entry }: { entry: JigeikoEntry }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { id: jigeikoId, practiceId, personName, advice, notes } = entry;
  const isLargeText = useIsLargeText();
  const name = personName ?? t('common.deleted');
  return (
    <Touchable
      label={useFormatters().joinList([name, advice, notes])}
      onPress={() => navigation.navigate('JigeikoEditor', { practiceId, jigeikoId })}
      style={styles.row}
    >
      {!isLargeText && <PartnerTile personName={personName} />}
      <View style={LAYOUT.fill}>
        <AppText variant="label">{name}</AppText>
        <JigeikoText advice={advice} notes={notes} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.md },
});
