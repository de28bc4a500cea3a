/** Issued by the local Billing and accepted only by the dev server. */
export const LOCAL_RECEIPT = 'tingshuo-local-receipt';
