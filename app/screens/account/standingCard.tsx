import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { describeAmountLeft } from '../../../core/account/allowanceWords';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import type { Account } from '../../ports/auth';
import { type Standing, useStanding } from '../../store/account';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { Fact } from '../ai/fact';

function describeAllowance({ allowance, asking }: Standing): string {
  if (!allowance) return asking ? 'Checking…' : 'Connect to the internet to see what’s left.';
  const { left, renewsAt } = allowance;
  return `${describeAmountLeft(left)}.${renewsAt ? ` Renews on ${format(renewsAt, 'MMMM d')}.` : ''}`;
}

function VerifyBanner(): ReactElement {
  const { account, notices } = useServices();
  const resend = useAction(async () => {
    await account.sendVerification();
    notices.show('A new link is on its way. It may land in your spam folder.');
  });
  const check = useAction(async () => {
    await account.refresh();
    const verified = account.store.getState().account?.emailVerified;
    notices.show(
      verified ? 'Your email is verified.' : 'Not verified yet. Open the link in the email first.',
    );
  });

  return (
    <Banner
      icon="mail-unread-outline"
      message="Open the link in our email to verify your address and get a monthly allowance."
    >
      <Button kind="text" tone="text" label="Resend email" onPress={resend.run} busy={resend.busy} />
      <Button kind="text" label="I’ve verified" onPress={check.run} busy={check.busy} />
    </Banner>
  );
}

export function StandingCard({ account }: { account: Account }): ReactElement {
  const standing = useStanding();
  return (
    <>
      <Card style={layout.stack}>
        <Fact
          icon="person-circle-outline"
          title={account.email}
          detail={account.emailVerified ? 'Email verified' : 'Email not verified'}
        />
        <Fact icon="sparkles-outline" title="AI allowance" detail={describeAllowance(standing)} />
      </Card>
      {!account.emailVerified && <VerifyBanner />}
    </>
  );
}
