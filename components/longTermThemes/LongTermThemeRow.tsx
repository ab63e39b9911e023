import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { RatedRow, type RatedRowProps } from '@/components/themeHistory/RatedRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { LongTermThemeSummary, RatedLongTermTheme } from '@/services/longTermThemes/longTermThemes';

// The icon takes the width of two marks.
const MAX_MARK_COUNT = 3;

export function useSourceDescription(theme: LongTermThemeSummary): { icon: IconName; label: string } {
  const { t } = useTranslation();
  const { formatDan, formatReference } = useFormatters();
  const name = formatReference(theme.personName, theme.deletedPersonId);
  switch (theme.source) {
    case 'jigeiko':
      return {
        icon: 'forum',
        label: name === null ? t('jigeiko.title') : t('longTerm.jigeikoSource', { name }),
      };
    case 'grading':
      return {
        icon: 'workspace-premium',
        label: theme.dan === null ? t('grading.title') : t('grading.danTitle', { dan: formatDan(theme.dan) }),
      };
    case 'manual':
      return { icon: 'flag', label: t('longTerm.manualSource') };
  }
}

type LongTermThemeRowProps = Pick<RatedRowProps, 'isStacked' | 'maxTitleLines'> & {
  theme: RatedLongTermTheme;
};

export function LongTermThemeRow({ theme, ...rowProps }: LongTermThemeRowProps) {
  const navigation = useNavigation();
  const { icon, label } = useSourceDescription(theme);
  return (
    <RatedRow
      icon={icon}
      title={theme.text}
      subtitle={label}
      ratings={theme.lastRatings.slice(-MAX_MARK_COUNT)}
      onPress={() => navigation.navigate('LongTermThemeEditor', { themeId: theme.id })}
      {...rowProps}
    />
  );
}
