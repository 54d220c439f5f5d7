import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { Fragment, useState } from 'react';

import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

import type { Board } from '../../../contract/api/pupil';
import { BOARD_SCOPES, type BoardScope } from '../../../contract/limits';
import { AppText, Chips, Column, Icon, Notice, QueryView, Row, SectionCard } from '../kit';

/** The server sends this many from the top, then those around the pupil. */
const TOP_ROWS = 10;

export function Leaderboard() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BoardScope>('class');
  const query = useApiQuery('GET /leaderboard', { query: { scope } });
  return (
    <SectionCard icon={ListOrdered} title={t('progress.leaderboard')} testID="leaderboard">
      <Chips
        stretch
        onCard
        label={t('progress.leaderboard')}
        choices={BOARD_SCOPES.map((value) => ({ value, label: t(`progress.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {/* Keeps its height while another board loads, so that the page does not jump. */}
      <Column gap="gap" style={query.isPending && { minHeight: 400 }}>
        <QueryView query={query}>{(board) => <Places board={board} />}</QueryView>
      </Column>
    </SectionCard>
  );
}

function Places({ board: { place, total, roundsNeeded, rows } }: { board: Board }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {place === null ? (
        <Notice text={t('progress.roundsNeeded', { count: roundsNeeded })} />
      ) : (
        <Column centered accessible>
          <AppText variant="small" tone="soft">
            {t('progress.yourPlace')}
          </AppText>
          <AppText variant="display" centered testID="own-place">
            {t('progress.place', { place, total })}
          </AppText>
        </Column>
      )}
      <Column>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index === TOP_ROWS && row.place > TOP_ROWS + 1 && (
              <Column centered>
                <Icon glyph={Ellipsis} tone="soft" />
              </Column>
            )}
            <Row
              accessible
              gap="gap"
              testID="board-row"
              style={[styles.row, row.isMe && styles.own]}
            >
              <AppText variant="label" tone={row.isMe ? 'link' : 'soft'} style={styles.place}>
                {row.place}
              </AppText>
              <AppText bold={row.isMe}>{row.isMe ? t('progress.you') : row.label}</AppText>
            </Row>
          </Fragment>
        ))}
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 44, paddingHorizontal: space.gap, borderRadius: radius.md },
  own: { backgroundColor: colors.tint },
  place: { minWidth: 28, flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
