import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from './loaded';
import { Page } from './page';

/** Stands in for a screen whose header or footer needs data that is loading, or that failed to load. */
export const PendingPage = ({ title, query }: { title: string; query: UseQueryResult }): ReactElement => (
  <Page title={title}>
    <Loaded query={query}>{() => null}</Loaded>
  </Page>
);
