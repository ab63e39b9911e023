import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useLocalization';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import type { RankOffer } from '@/lib/rankOffer';
import { updateRank } from '@/services/gradings/updateRank';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

/** The texts and actions of a rank offer, which shows as a dialog after Save and as a card on its grading. */
export function useRankOffer() {
  const { t } = useTranslation();
  const { formatDan, formatDate } = useFormatters();
  const writeRank = useServiceMutation(updateRank);

  function describeOffer({ reason, rank: { currentDan, danDate } }: RankOffer) {
    const dan = formatDan(currentDan);
    return {
      icon: 'workspace-premium',
      tone: reason === 'promotion' ? 'accent' : 'warning',
      title: t(`rank.offerTitles.${reason}`),
      message:
        danDate === null
          ? t('rank.offerWithoutDate', { dan })
          : t('rank.offerWithDate', { dan, date: formatDate(danDate) }),
      confirmLabel: t('rank.offerConfirm'),
    } as const;
  }

  async function acceptOffer({ rank }: RankOffer) {
    if ((await writeRank(rank)).isSuccess) showToast('success', t('rank.updatedToast'));
  }

  async function showOfferDialog(offer: RankOffer) {
    const content = { ...describeOffer(offer), cancelLabel: t('rank.offerCancel') };
    if (await requestConfirmation(content)) await acceptOffer(offer);
  }

  return { describeOffer, acceptOffer, showOfferDialog };
}
