import { PURCHASE_MESSAGES, type PurchaseOutcome } from '@/src/features/upgrade/upgradeMessages';

import { Notice, type NoticeProps } from './Notice';

const NOTICE_KINDS: Partial<Record<PurchaseOutcome, NoticeProps['kind']>> = {
  owned: 'success',
  pending: 'info',
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | undefined }) {
  if (outcome === undefined || outcome === 'cancelled') return null;
  return <Notice kind={NOTICE_KINDS[outcome] ?? 'error'} message={PURCHASE_MESSAGES[outcome]} />;
}
