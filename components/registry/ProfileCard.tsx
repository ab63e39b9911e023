import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { HeroCard, HeroDivider } from '@/components/common/HeroCard';
import type { IconName } from '@/components/common/Icon';
import { MetricRow, type Metric } from '@/components/common/MetricRow';
import { LAYOUT } from '@/components/theme/layout';

import { MemoCard } from './MemoCard';

type ProfileCardProps = {
  name: string;
  phoneticName?: string | null;
  /** A badge with a null label is omitted. */
  badges: { icon: IconName; label: string | null }[];
  memo: string;
  metrics: Metric[];
};

/** The head of a person's or a dojo's screen. */
export function ProfileCard({ name, phoneticName, badges, memo, metrics }: ProfileCardProps) {
  return (
    <>
      <HeroCard watermark={false}>
        <View>
          {phoneticName ? (
            <AppText variant="captionStrong" color="heroAccent">
              {phoneticName}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title" color="hero">
            {name}
          </AppText>
        </View>
        {badges.some(({ label }) => label !== null) && (
          <View style={LAYOUT.wrappingRow}>
            {badges.map(
              ({ icon, label }) => label !== null && <Badge key={icon} isOnHero icon={icon} label={label} />,
            )}
          </View>
        )}
        <HeroDivider />
        <MetricRow isOnHero metrics={metrics} />
      </HeroCard>
      {memo !== '' && <MemoCard memo={memo} />}
    </>
  );
}
