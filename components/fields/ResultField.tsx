import { Banner } from '@/components/common/Banner';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SegmentedControl, type SegmentedControlProps } from '@/components/common/SegmentedControl';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

type ResultFieldProps<Value> = SegmentedControlProps<Value> & {
  /** Says that the other fields suggest another result. It does not prevent a save. */
  hint?: string;
};

/** The labeled result of a bout or a grading. */
export function ResultField<Value extends string>({ hint, ...controlProps }: ResultFieldProps<Value>) {
  useAnnouncement(hint);
  return (
    <>
      <SectionLabel text={controlProps.label} />
      <SegmentedControl {...controlProps} />
      {hint !== undefined && <Banner icon="info-outline" tone="warning" message={hint} />}
    </>
  );
}
