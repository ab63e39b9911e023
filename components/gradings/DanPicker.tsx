import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import type { SingleSelectProps } from '@/components/common/SingleSelectProps';
import { useFormatters } from '@/hooks/common/useLocalization';
import { MAX_DAN } from '@/lib/limits';

const DAN_OPTIONS = Array.from({ length: MAX_DAN }, (_, index) => index + 1);

export function DanPicker(props: Pick<SingleSelectProps<number>, 'label' | 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const { formatDan } = useFormatters();
  const formatOption = (dan: number) => t('grading.danOption', { number: dan, name: formatDan(dan) });
  return (
    <ChipGroup
      columnCount={4}
      options={DAN_OPTIONS}
      getOptionLabel={formatDan}
      getOptionText={formatOption}
      {...props}
    />
  );
}
