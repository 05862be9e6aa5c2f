export const billing = {
  locked: {
    title: 'Bring your family in',
    message: 'One payment unlocks invites for good. Everyone you invite joins free.',
  },
  unlocked: {
    title: 'Your family is unlocked',
    message: 'Thank you. You can send invites now. Everyone you invite joins free.',
  },
  benefits: {
    coparent: { title: 'Invite your co-parent', detail: 'The same everyday tools as you' },
    guardians: { title: 'Add up to 4 trusted guardians', detail: 'You choose what each one sees' },
    noSubscription: { title: 'No subscription', detail: 'Nothing more to pay, for anyone' },
  },
  buy: 'Unlock for {{price}}',
  loadingPrice: 'Getting the price',
  restore: 'Restore purchase',
  checkAgain: 'Check again',
  continue: 'Continue',
  offline: "You're offline. Unlocking needs a connection.",
  outcomes: {
    paid: 'Invites are unlocked.',
    pending: "Your payment is waiting for approval. We'll unlock invites once it goes through.",
    unconfirmed: "We can't confirm your payment just now. We'll keep trying, and you won't need to pay again.",
    failed: "The payment didn't go through. Please try again.",
    cancelled: "No payment was taken. You can unlock whenever you're ready.",
    nothingToRestore: "We didn't find an earlier purchase on this store account.",
    storeUnavailable: "We can't reach the store just now. Please try again in a moment.",
  },
} as const
