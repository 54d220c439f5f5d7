import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';

import { ChildOverview } from '@/components/family/ChildOverview';
import { MoveUpQuestion } from '@/components/family/MoveUpQuestion';
import { OwnRequest } from '@/components/family/OwnRequest';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  IconDisc,
  ListRow,
  QueryPage,
  Row,
} from '@/components/kit';
import { useFamily } from '@/hooks/parent/useFamily';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import type { ParentScreenProps } from '../routes';

export function FamilyScreen({ navigation }: ParentScreenProps<'Home'>) {
  const { t } = useTranslation();
  const query = useFamily();
  const addChild = { icon: Plus, onPress: () => navigation.navigate('AddChild') };
  const linkChild = { icon: Link, onPress: () => navigation.navigate('LinkChild') };

  const heading = (
    <Row gap="xs" style={{ paddingTop: space.gap, marginRight: -space.sm }}>
      <Column fill>
        <AppText variant="display" level={1}>
          {t('family.title')}
        </AppText>
      </Column>
      <IconButton
        icon={RotateCw}
        tone="soft"
        label={t('family.refresh')}
        disabled={query.isFetching}
        onPress={() => query.refetch()}
      />
      <IconButton
        icon={Settings}
        tone="soft"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );

  return (
    <QueryPage testID="parent-home" query={query} lead={heading}>
      {({ profile, children, requests }) => (
        <>
          {requests.map((request) => (
            <OwnRequest key={request.id} request={request} />
          ))}
          {children.map((child) => (
            <Fragment key={child.id}>
              <ChildOverview
                child={child}
                onPress={() =>
                  navigation.navigate('Child', { childId: child.id, name: child.firstName })
                }
              />
              {child.askToMoveUp && <MoveUpQuestion child={child} />}
            </Fragment>
          ))}
          {children.length + requests.length === 0 ? (
            <EmptyState icon={Users} title={t('family.empty')} message={t('family.emptyMessage')}>
              <Column gap="sm">
                <Button {...addChild} label={t('family.addChild')} />
                <Button {...linkChild} variant="plain" label={t('links.linkChild')} />
              </Column>
            </EmptyState>
          ) : (
            <Card flush>
              <ListRow {...addChild} title={t('family.addChild')} />
              <ListRow {...linkChild} title={t('links.linkChild')} />
            </Card>
          )}
          {!profile.hasRecoveryCode && (
            <Card flush>
              <ListRow
                leading={<IconDisc glyph={KeyRound} mood="warm" size={40} />}
                title={t('account.offerCode')}
                detail={t('account.offerCodeDetail')}
                onPress={() => navigation.navigate('RecoveryCode', { isReplacing: false })}
              />
            </Card>
          )}
        </>
      )}
    </QueryPage>
  );
}
