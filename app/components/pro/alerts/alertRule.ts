import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {distanceMetres} from '../../../../contract/geo';
import {categorySchema, type Category} from '../../../../contract/posts';
import type {AlertRule} from '../../../../contract/pro';
import {useIsPro} from '../../../auth/me';
import {api} from '../../../services/api/client';
import {useOrigin} from '../../places/useOrigin';

const PATH = '/me/alert-rule';
/** A shorter move changes too little of the circle to be worth a call. */
const WORTH_FOLLOWING_M = 100;

export const alertRuleQuery = queryOptions({
  queryKey: ['alertRule'],
  // With no rule yet, the answer is empty.
  queryFn: async () => (await api.get<AlertRule | ''>(PATH)) || null,
  meta: {persist: true},
});

/** A rule lists every category where filters list none. */
export function chosenCategories({categories}: AlertRule): Category[] {
  return categories.length < categorySchema.options.length ? categories : [];
}

export function useSaveRule() {
  const queryClient = useQueryClient();
  return useMutation({
    // Quick taps reach the server in the order that they were made.
    scope: {id: PATH},
    mutationFn: (rule: AlertRule) => api.put<AlertRule>(PATH, rule),
    async onSuccess(rule) {
      await queryClient.cancelQueries(alertRuleQuery);
      queryClient.setQueryData(alertRuleQuery.queryKey, rule);
    },
  });
}

/** Moves a rule centred on "current location" to where the phone is while the app is open. */
export function useAlertsFollowPhone(): void {
  const queryClient = useQueryClient();
  const isPro = useIsPro();
  const {point, source, status} = useOrigin();
  const {data: rule} = useQuery({...alertRuleQuery, enabled: isPro});
  const here = source === 'device' && status === 'found' ? point : null;
  const follows = isPro && rule?.enabled && rule.centre === 'current';

  useQuery({
    queryKey: ['alertCentre', here, rule],
    queryFn:
      here && follows && distanceMetres(here, rule) > WORTH_FOLLOWING_M
        ? async () => {
            await api.put(`${PATH}/current-location`, here);
            await queryClient.invalidateQueries(alertRuleQuery);
            return null;
          }
        : skipToken,
  });
}
