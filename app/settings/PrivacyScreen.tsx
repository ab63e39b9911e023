import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Footnote } from '@/components/common/Footnote';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { IconTile } from '@/components/common/Tile';
import { LAYOUT } from '@/components/theme/layout';
import { useAdapters } from '@/hooks/common/useRuntime';
import { reportFailure } from '@/store/toastStore';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { cloudFileStore, privacyPolicyUrl } = useAdapters();
  const topics = [
    { topicKey: 'device', icon: 'smartphone' },
    { topicKey: 'healthAccess', icon: 'watch' },
    { topicKey: 'healthUse', icon: 'monitor-heart' },
    { topicKey: cloudFileStore.provider, icon: 'cloud-queue' },
    { topicKey: 'export', icon: 'ios-share' },
    { topicKey: 'deletion', icon: 'delete-outline' },
    { topicKey: 'contact', icon: 'mail-outline' },
  ] as const;

  async function openPolicy(url: string) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      reportFailure(error, t('privacy.openFailed'));
    }
  }

  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <HeroCard>
        <HeroHeading
          caption={t('privacy.policyTitle')}
          title={t('privacy.heading')}
          detail={t('privacy.summary')}
        />
      </HeroCard>
      {privacyPolicyUrl ? (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('privacy.openPolicy')}
          onPress={() => openPolicy(privacyPolicyUrl)}
        />
      ) : null}
      {topics.map(({ topicKey, icon }) => (
        <Card key={topicKey}>
          <View style={LAYOUT.row}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="label" style={LAYOUT.fill}>
              {t(`privacy.topics.${topicKey}.title`)}
            </AppText>
          </View>
          <AppText color="secondary">{t(`privacy.topics.${topicKey}.text`)}</AppText>
        </Card>
      ))}
      <Footnote text={t('privacy.updated')} />
    </Screen>
  );
}
