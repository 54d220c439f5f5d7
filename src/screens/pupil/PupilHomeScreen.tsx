import { useIsFocused } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Target from 'lucide-react-native/icons/target';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Greeting } from '@/components/home/Greeting';
import { ROUND_RULES, StartRoundDialog } from '@/components/home/StartRoundDialog';
import { SubjectTile } from '@/components/home/SubjectTile';
import { AppText, Button, Column, QueryPage, Row } from '@/components/kit';
import { useStartAttempt } from '@/hooks/attempt/useStartAttempt';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/i18n';

import type { TodayTile } from '../../../contract/api/pupil';
import type { Subject } from '../../../contract/curriculum';
import { destinationsFrom, type PupilScreenProps } from './routes';

export function PupilHomeScreen({ navigation }: PupilScreenProps<'Home'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useToday();
  const starter = useStartAttempt(destinationsFrom(navigation));
  const [offered, setOffered] = useState<Subject | null>(null);
  const isFocused = useIsFocused();
  if (!isFocused && offered) setOffered(null);

  const { reset } = starter;
  const open = useCallback(
    (tile: TodayTile) => {
      if (tile.state === 'done') navigation.navigate('Result', { attemptId: tile.attemptId });
      else if (tile.state === 'in_progress')
        navigation.navigate('Player', { attemptId: tile.attemptId });
      else {
        reset();
        setOffered(tile.subject);
      }
    },
    [navigation, reset],
  );

  return (
    <QueryPage
      query={query}
      lead={
        <Greeting
          name={query.data?.pupil.firstName ?? account?.name ?? ''}
          streak={query.data?.streak.current}
          onProgress={() => navigation.navigate('Progress')}
          onSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Row gap="gap" wrap>
          <Button
            variant="secondary"
            icon={Target}
            label={t('practice.title')}
            onPress={() => navigation.navigate('Practice')}
            style={styles.half}
          />
          <Button
            variant="secondary"
            icon={Library}
            label={t('packs.title')}
            onPress={() => navigation.navigate('Packs')}
            style={styles.half}
          />
        </Row>
      }
    >
      {({ subjects }) => (
        <>
          <Column>
            <AppText variant="label" level={2}>
              {t('home.rounds')}
            </AppText>
            <AppText variant="small" tone="soft">
              {t('home.roundRules', ROUND_RULES)}
            </AppText>
          </Column>
          <Row gap="gap" wrap style={styles.tiles}>
            {subjects.map((tile) => (
              <SubjectTile key={tile.subject} tile={tile} onOpen={open} />
            ))}
          </Row>
          {offered && (
            <StartRoundDialog
              subject={offered}
              starter={starter}
              onClose={() => setOffered(null)}
            />
          )}
        </>
      )}
    </QueryPage>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, alignItems: 'stretch', alignContent: 'stretch' },
  half: { flexGrow: 1, minWidth: '45%' },
});
