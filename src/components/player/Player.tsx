import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { chooseAnswer, draftOf, moveTo } from '@/hooks/attempt/useDraft';
import { finishAttempt } from '@/hooks/attempt/useOutbox';
import { usePlayerKeys } from '@/hooks/attempt/usePlayerKeys';
import { useIsConnected } from '@/hooks/useIsConnected';
import { isUnreachable } from '@/services/api/ApiError';
import { answeredPlaces } from '@/services/attempts/draft';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { Page } from '../kit';
import { CurrentQuestion } from './CurrentQuestion';
import { OverviewSheet } from './OverviewSheet';
import { BlanksDialog, LeaveDialog } from './PlayerDialogs';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';

interface PlayerProps {
  attempt: OpenAttempt;
  deadline: number | null;
  sendFailure: unknown;
  onLeave: () => void;
}

/**
 * One question at a time. Every tap changes only the device's draft, so nothing waits. This frame
 * does not watch the draft: each part inside it watches what it shows.
 */
export function Player({ attempt, deadline, sendFailure, onLeave }: PlayerProps) {
  const scroller = useRef<ScrollView>(null);
  const isConnected = useIsConnected();
  const [overlay, setOverlay] = useState<'overview' | 'blanks' | 'leave' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const { id } = attempt;

  function jump(to: number) {
    closeOverlay();
    if (!attempt.questions[to]) return;
    scroller.current?.scrollTo({ y: 0, animated: false });
    moveTo(id, to);
  }

  function finish() {
    if (answeredPlaces(attempt, draftOf(id)).includes(false)) setOverlay('blanks');
    else finishAttempt(id);
  }

  const choose = (index: number) => chooseAnswer(attempt, index);
  const step = (by: number) => jump(draftOf(id).position + by);
  const leave = deadline === null ? onLeave : () => setOverlay('leave');
  usePlayerKeys(overlay ? null : { choose, step, leave });

  return (
    <Page
      testID="player"
      scrollRef={scroller}
      onMoreBelow={() => scroller.current?.scrollToEnd()}
      pinned={
        <PlayerHeader
          attempt={attempt}
          deadline={deadline}
          // Practice says so under the answer, and here it would move the tiles.
          isOffline={attempt.kind !== 'practice' && (!isConnected || isUnreachable(sendFailure))}
          onOverview={() => setOverlay('overview')}
          onLeave={leave}
        />
      }
      footer={<PlayerFooter attempt={attempt} onStep={step} onFinish={finish} />}
    >
      <CurrentQuestion
        attempt={attempt}
        sendFailure={sendFailure}
        onChoose={choose}
        scrollTo={(y) => scroller.current?.scrollTo({ y })}
      />
      {overlay === 'overview' && (
        <OverviewSheet attempt={attempt} onJump={jump} onFinish={finish} onClose={closeOverlay} />
      )}
      {overlay === 'blanks' && <BlanksDialog attempt={attempt} onJump={jump} />}
      {overlay === 'leave' && <LeaveDialog onClose={closeOverlay} onLeave={onLeave} />}
    </Page>
  );
}
