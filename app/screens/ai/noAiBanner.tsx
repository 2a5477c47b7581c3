import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { NO_AI_MESSAGE } from '../../workflows/account/accountService';

export const NoAiBanner = (): ReactElement => <Banner icon="cloud-offline-outline" message={NO_AI_MESSAGE} />;
