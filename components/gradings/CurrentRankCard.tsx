import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useLocalization';
import { useRank } from '@/hooks/gradings/useRank';

import { RankEditorLink } from './RankEditorLink';

export function CurrentRankCard() {
  const { t } = useTranslation();
  const { formatDan, formatDate } = useFormatters();
  const { currentDan, danDate } = useRank();
  if (currentDan === null) return <RankEditorLink description={null} />;
  const dan = formatDan(currentDan);
  const detailWithoutDate = currentDan === 0 ? t('rank.shodanDetail') : t('rank.dateMissing', { dan });
  const detail = danDate === null ? detailWithoutDate : t('rank.since', { date: formatDate(danDate) });
  const ring = { dan: currentDan, fraction: 1 };
  return <RankEditorLink description={{ caption: t('rank.title'), value: dan, detail, ring }} />;
}
