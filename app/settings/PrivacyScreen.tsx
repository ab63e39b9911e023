import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { IconTile } from '@/components/common/Tile';
import { LAYOUT } from '@/components/theme/layout';
import { useSync } from '@/hooks/sync/useSync';

const TOPICS = [
  { topicKey: 'device', icon: 'smartphone' },
  { topicKey: 'health', icon: 'monitor-heart' },
  { topicKey: 'cloud', icon: 'cloud-queue' },
  { topicKey: 'export', icon: 'ios-share' },
  { topicKey: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { provider } = useSync();
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <HeroCard>
        <HeroHeading
          caption={t('common.appName')}
          title={t('privacy.heading')}
          detail={t('privacy.summary')}
        />
      </HeroCard>
      {TOPICS.map(({ topicKey, icon }) => (
        <Card key={topicKey}>
          <View style={LAYOUT.row}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="label" style={LAYOUT.fill}>
              {t(`privacy.${topicKey}.title`)}
            </AppText>
          </View>
          <AppText color="secondary">{t(`privacy.${topicKey}.text`, { provider })}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
