import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { calculateAttempt, type GradingAttempt } from '@/lib/grading';

type AttemptHeroProps = { grading: GradingAttempt; savedGradings: GradingAttempt[] };

export function AttemptHero({ grading, savedGradings }: AttemptHeroProps) {
  const { t } = useTranslation();
  const { formatDan, formatYearsAndMonths } = useFormatters();
  const { attemptNumber, durationSinceFirst } = calculateAttempt(grading, savedGradings);

  function formatDetail(): string {
    if (!durationSinceFirst) return t('grading.firstAttempt');
    if (durationSinceFirst.years + durationSinceFirst.months === 0) return t('grading.underMonthSinceFirst');
    return t('grading.sinceFirst', { duration: formatYearsAndMonths(durationSinceFirst) });
  }

  return (
    <HeroCard
      watermark={
        <AppText allowFontScaling={false} variant="watermark" color="hero" style={styles.watermark}>
          {formatDan(grading.dan, 'ja')}
        </AppText>
      }
    >
      <HeroHeading
        caption={formatDan(grading.dan)}
        title={t('grading.attempt', { number: attemptNumber })}
        detail={formatDetail()}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  watermark: { margin: SPACING.sm },
});
