import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Card, RowGroup } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { InitialTile } from '@/components/common/Tile';
import { PagedEntryList } from '@/components/log/PagedEntryList';
import { ProfileCard } from '@/components/registry/ProfileCard';
import { useDateMetric } from '@/components/registry/useDateMetric';
import { useDojoDetail } from '@/hooks/registry/useDojos';
import type { DojoDetail } from '@/services/registry/dojos';

const COLLAPSED_MEMBER_COUNT = 3;

export function DojoDetailScreen({ navigation, route }: ScreenProps<'DojoDetail'>) {
  const { t } = useTranslation();
  const { dojoId } = route.params;
  const query = useDojoDetail(dojoId);
  if (!query.data) return <FallbackScreen title={t('dojo.title')} query={query} />;

  const editButton = (
    <IconButton
      icon="edit"
      label={t('common.edit')}
      onPress={() => navigation.navigate('DojoEditor', { dojoId })}
    />
  );
  return (
    <Screen hasList header={<StackHeader title={t('dojo.title')} action={editButton} />}>
      <PagedEntryList
        filter={{ dojoId }}
        header={<DojoProfile {...query.data} />}
        emptyState={
          <Card>
            <EmptyHint icon="flag" message={t('dojo.noPractices')} />
          </Card>
        }
      />
    </Screen>
  );
}

function DojoProfile({ dojo, members }: DojoDetail) {
  const { t } = useTranslation();
  const lastVisitMetric = useDateMetric(t('dojo.lastVisit'), dojo.lastVisitDate);
  return (
    <>
      <ProfileCard
        name={dojo.name}
        badges={[{ icon: 'map', label: dojo.area }]}
        memo={dojo.memo}
        metrics={[
          { value: dojo.visitCount, label: t('dojo.visitCount', { count: dojo.visitCount }) },
          { value: dojo.visitingPracticeCount, label: t('dojo.visitingCount') },
          lastVisitMetric,
        ]}
      />
      <MemberSection members={members} />
      <SectionHeader title={t('dojo.practices')} />
    </>
  );
}

function MemberSection({ members }: Pick<DojoDetail, 'members'>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_MEMBER_COUNT);
  const expandButton = (
    <Button variant="text" size="sm" label={t('common.seeAll')} onPress={() => setVisibleCount(Infinity)} />
  );
  return (
    <>
      <SectionHeader title={t('dojo.members')} action={members.length > visibleCount && expandButton} />
      {members.length === 0 ? (
        <Card>
          <EmptyHint icon="groups" message={t('dojo.noMembers')} />
        </Card>
      ) : (
        <RowGroup>
          {members.slice(0, visibleCount).map(({ id, name, rank }) => (
            <ListRow
              key={id}
              leading={<InitialTile text={name} />}
              title={name}
              value={rank}
              onPress={() => navigation.navigate('PersonDetail', { personId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
