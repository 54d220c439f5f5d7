import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment } from 'react';

import { AppText, EmptyState, Notice, QueryPage } from '@/components/kit';
import { PackCard } from '@/components/practice/PackCard';
import { StartFailure } from '@/components/practice/StartFailure';
import { useStartAttempt } from '@/hooks/attempt/useStartAttempt';
import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import type { PackListing } from '../../../contract/api/pupil';
import { PACK_SESSION_LENGTH } from '../../../contract/limits';
import { destinationsFrom, type PupilScreenProps } from './routes';

export function PacksScreen({ navigation }: PupilScreenProps<'Packs'>) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /packs');
  const starter = useStartAttempt(destinationsFrom(navigation));
  const { pending } = starter;

  function open({ id, openAttemptId }: PackListing) {
    if (openAttemptId) navigation.navigate('Player', { attemptId: openAttemptId });
    else starter.begin({ packId: id });
  }

  return (
    <QueryPage title={t('packs.title')} query={query}>
      {(packs) =>
        packs.length === 0 ? (
          <EmptyState icon={Library} title={t('packs.none')} message={t('packs.noneMessage')} />
        ) : (
          <>
            {packs.some(({ isLocked }) => isLocked) && (
              <Notice mood="warm" icon={Lock} text={t('common.askForAccess')} />
            )}
            <AppText variant="small" tone="soft">
              {t('packs.intro', { number: PACK_SESSION_LENGTH })}
            </AppText>
            {packs.map((pack, place) => (
              <Fragment key={pack.id}>
                {pack.suitsGrade !== packs[place - 1]?.suitsGrade && (
                  <AppText variant="label" level={2}>
                    {t(pack.suitsGrade ? 'packs.forYourGrade' : 'packs.otherGrades')}
                  </AppText>
                )}
                <PackCard
                  pack={pack}
                  busy={!!pending && 'packId' in pending && pending.packId === pack.id}
                  onOpen={() => open(pack)}
                />
              </Fragment>
            ))}
            <StartFailure starter={starter} />
          </>
        )
      }
    </QueryPage>
  );
}
