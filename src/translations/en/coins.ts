export const coins = {
  title: 'Coin pot',
  count_one: '1 coin',
  count_other: '{{count}} coins',
  unknownBalance: 'Your coins',
  balanceHint: 'Only exports cost coins. No subscription.',
  lastKnownHint: 'Your last known balance.',

  packs: {
    title: 'Add coins',
    buyLabel: 'Coins: {{coinCount}}, {{price}}',
    pending: 'Pending',
    unavailable: 'Unavailable',
    storeUnavailable: 'The store isn’t available right now.',
    offline: 'Adding coins needs a connection.',
  },

  purchase: {
    credited_one: '1 coin added',
    credited_other: '{{count}} coins added',
    creditedNothing: 'That purchase added no coins to this kitchen.',
    pending: 'The store is waiting for approval. Your coins are added as soon as it’s given.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    undelivered:
      'Your purchase is safe with the store. The coins are added as soon as Twinplate can confirm it.',
    otherKitchen:
      'A purchase on this phone belongs to another kitchen. Sign in to it for the coins.',
    rejected: 'Twinplate couldn’t confirm a purchase. If you were charged, write to {{email}}.',
  },

  history: {
    title: 'History',
    offline: 'Your history loads when you’re back online.',
    loadFailed: 'Your history didn’t load.',
    incomplete: 'Some of your history may be missing.',
    welcome: 'Welcome coins',
    purchase: 'Coin pack',
    refund: 'Refund: {{type}}',
    showMore: 'Show earlier',
  },
} as const;
