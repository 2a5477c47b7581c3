import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type Allowance, allowanceOf, type ServiceNotice } from '../../core/jobs/account';
import type { Account } from '../ports/auth';
import { useServices } from './services';

export const useAccount = (): Account | null =>
  useStore(useServices().account.store, ({ account }) => account);

export const useAiIsSetUp = (): boolean => useServices().cloud !== null;

export interface Standing {
  /** Null, as is `allowance`, until the service has been heard from. */
  notice: ServiceNotice | null;
  allowance: Allowance | null;
  asking: boolean;
}

/** What was last heard, at once. It asks again on mounting, and on coming back from another app, such as the mail. */
export function useStanding(): Standing {
  const { account: service, clock, device } = useServices();
  const { account, terms } = useStore(service.store);
  const uid = account?.uid;
  const { isFetching, failureCount, refetch } = useQuery({
    queryKey: ['standing', uid],
    queryFn: () => service.refresh().then(() => null),
    enabled: uid !== undefined,
    staleTime: 0,
    // A new service publishes its notice moments after its first sign-up.
    retry: 5,
  });

  useEffect(
    () => device.onForegroundChange((inForeground) => inForeground && uid && refetch()),
    [device, refetch, uid],
  );

  return {
    notice: terms?.notice ?? null,
    allowance:
      terms && account && allowanceOf(terms.user, terms.notice, account.emailVerified, clock.now().getTime()),
    asking: isFetching && failureCount === 0,
  };
}
