import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useTranslation } from '@/i18n';
import { hasCode } from '@/services/api/ApiError';
import { aboutChild, dropChild } from '@/services/cache/familyCache';

import { useApiQuery } from '../useApi';
import { showToast } from '../useToast';

/** Returns to Parent home, and leaves nothing of the child on the device. */
export function useChildExit(childId: string) {
  const client = useQueryClient();
  const navigation = useNavigation();
  return useCallback(() => {
    navigation.dispatch(StackActions.popToTop());
    dropChild(client, childId);
  }, [client, navigation, childId]);
}

/** To a revoked parent, as to anyone after a deletion, the server says that there is no child. */
function useWhileLinked<Data>(childId: string, query: UseQueryResult<Data>) {
  const { t } = useTranslation();
  const exit = useChildExit(childId);
  const isGone = hasCode(query.error, 'not_found');
  useEffect(() => {
    if (!isGone) return;
    exit();
    showToast(t('family.gone'), { isFailure: true });
  }, [isGone, exit, t]);
  return query;
}

export const useDashboard = (id: string) =>
  useWhileLinked(
    id,
    useApiQuery('GET /children/:id/dashboard', { params: { id } }, aboutChild(id)),
  );

export const useChildResult = (childId: string, id: string) =>
  useWhileLinked(
    childId,
    useApiQuery('GET /attempts/:id/result', { params: { id } }, aboutChild(childId)),
  );

export const useTopicMistakes = (id: string, topicId: string) =>
  useWhileLinked(
    id,
    useApiQuery(
      'GET /children/:id/topics/:topicId/mistakes',
      { params: { id, topicId } },
      aboutChild(id),
    ),
  );
