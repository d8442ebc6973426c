import type { User, VerificationDecisionRequest } from '@dispatch/common/api/users';
import {
  MIN_USER_QUERY_LENGTH,
  type PhotoKind,
  type PhotoLink,
  type ReviewQueue,
  type UserReview,
  type UserSummary,
} from '@dispatch/common/api/verification';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../app-context';
import {
  decideVerification,
  getPhotoLink,
  getReviewQueue,
  getUserReview,
  searchCitizens,
} from '../services/api/user-admin-endpoints';
import { REVIEWS_KEY } from '../services/query-keys';

export function useReviewQueue(): UseQueryResult<ReviewQueue> {
  const { api } = useServices();
  return useQuery({ queryKey: [REVIEWS_KEY, 'queue'], queryFn: () => getReviewQueue(api) });
}

export function useCitizenSearch(query: string): UseQueryResult<UserSummary[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [REVIEWS_KEY, 'search', query],
    queryFn: async () => (await searchCitizens(api, query)).items,
    enabled: query.length >= MIN_USER_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
}

export function useUserReview(userId: string): UseQueryResult<UserReview> {
  const { api } = useServices();
  return useQuery({
    queryKey: [REVIEWS_KEY, 'user', userId],
    queryFn: () => getUserReview(api, userId),
    gcTime: 0,
  });
}

/** One link for each mounted photo. A refetch would download the photo and audit a view again. */
export function usePhotoLink(userId: string, kind: PhotoKind): UseQueryResult<PhotoLink> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['photo-link', userId, kind, useId()],
    queryFn: () => getPhotoLink(api, userId, kind),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useVerificationDecision(
  userId: string,
): UseMutationResult<User, Error, VerificationDecisionRequest> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (request) => decideVerification(api, userId, request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [REVIEWS_KEY] }),
  });
}
