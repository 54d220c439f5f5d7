import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { LinkRequest } from '@/components/family/LinkRequest';
import { UnlinkDialog } from '@/components/family/UnlinkDialog';
import { AppText, Avatar, Button, Card, Column, Notice, QueryPage, Row } from '@/components/kit';
import { useDashboard } from '@/hooks/parent/useChildData';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

import type { LinkedParent } from '../../../../contract/api/links';
import { MOST_PARENTS } from '../../../../contract/limits';
import type { ParentScreenProps } from '../routes';

export function LinkedParentsScreen({
  navigation,
  route: { params },
}: ParentScreenProps<'LinkedParents'>) {
  const { t } = useTranslation();
  const query = useDashboard(params.childId);
  const ownName = useAccount()?.name ?? '';
  const [revoked, setRevoked] = useState<LinkedParent | null>(null);
  const closeDialog = () => setRevoked(null);
  const active = query.data?.links.filter(({ status }) => status === 'active') ?? [];
  const withCreator = active.length + 1;
  return (
    <QueryPage
      title={t('links.title')}
      query={query}
      footer={
        withCreator < MOST_PARENTS ? (
          <Button
            icon={UserPlus}
            label={t('links.share')}
            onPress={() => navigation.navigate('ShareCode', params)}
          />
        ) : (
          <Notice text={t('errors.too_many_parents')} />
        )
      }
    >
      {({ links }) => (
        <>
          <AppText tone="soft">{t('links.intro')}</AppText>
          {links.map(
            (link) => link.status === 'pending' && <LinkRequest key={link.id} link={link} />,
          )}
          <AppText variant="label" level={2}>
            {t('links.count', { number: withCreator, most: MOST_PARENTS })}
          </AppText>
          <Card>
            <Person name={ownName} detail={t('links.you')} />
          </Card>
          {active.map((link) => (
            <Card key={link.id}>
              <Person name={link.name} detail={link.email} />
              <Button
                variant="danger"
                label={t('links.revoke')}
                spokenLabel={`${t('links.revoke')}: ${link.name}`}
                onPress={() => setRevoked(link)}
              />
            </Card>
          ))}
          {revoked && (
            <UnlinkDialog
              action="revoke"
              linkId={revoked.id}
              name={revoked.name}
              onClose={closeDialog}
              onEnded={closeDialog}
            />
          )}
        </>
      )}
    </QueryPage>
  );
}

function Person({ name, detail }: { name: string; detail: string }) {
  return (
    <Row gap="gap">
      <Avatar name={name} size={40} />
      <Column fill>
        <AppText variant="label">{name}</AppText>
        <AppText variant="small" tone="soft">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}
