export const exportFiles = {
  types: {
    remakeSheet: 'Remake Sheet',
    pair: 'Twin Frame pair',
    chapterStrip: 'Chapter strip',
    weekBoard: 'Week board sheet',
  },
  attemptPair: 'Try {{referenceNumber}} and Try {{attemptNumber}}',
  buttonLabel: '{{label}}, {{cost}} coins',

  cost: 'Cost',
  balance: 'Your balance',
  remainingBalance: 'After export',
  confirm: 'Export for {{cost}} coins',
  shareAgainHint: 'Share it again any time from My exports, free.',
  previewLabel: 'Preview of the {{type}}',
  formats: { a4: 'PDF · A4', letter: 'PDF · US Letter' },
  formatWithMorePages: '{{format}} · continues on the next page',
  offline: 'Exports need a connection',
  notEnoughCoins: 'Not enough coins',
  missingCoins_one: 'This export needs 1 more coin.',
  missingCoins_other: 'This export needs {{count}} more coins.',
  progress: {
    stored: 'Getting ready…',
    spent: 'Making your file…',
    rendered: 'Finishing up…',
    completed: 'Finishing up…',
    refunding: 'Returning your coins…',
  },
  refunded: 'The file couldn’t be made, so your {{cost}} coins are back in your Coin pot.',
  refundedStorageFull:
    'Your phone is out of storage, so your {{cost}} coins are back in your Coin pot. Free up some space and try again.',
  interrupted:
    'This export was interrupted. Try again, or let it finish later in My exports. You won’t pay twice.',
  refundInterrupted:
    'The file couldn’t be made. Your {{cost}} coins come back as soon as Twinplate can be reached.',

  refusals: {
    deleted: {
      title: 'This is no longer here',
      message: 'It was deleted, on this phone or another one.',
    },
    noReference: {
      title: 'A pair needs two tries',
      message:
        'Pick a reference in Twin Frame, or cook this dish again. The Remake Sheet works with one.',
    },
    noAttempts: {
      title: 'No tries to line up yet',
      message: 'Log a remake of this dish, and its Chapter strip starts here.',
    },
    emptyWeek: {
      title: 'Nothing cooked in this week',
      message: 'Log a remake, or turn the board to another week.',
    },
  },

  picker: {
    title: 'Choose tries',
    count: '{{selectedCount}} chosen, up to {{maxCount}}',
    minimum: 'A strip needs at least one try.',
    maximum: 'A strip holds {{maxCount}} tries. Take one out to add another.',
  },

  list: {
    title: 'My exports',
    hint: 'Kept on this phone. Share them again free, even offline.',
    emptyTitle: 'No exports yet',
    emptyMessage:
      'Export from Twin Frame, a dish or your week board. Your files stay here to share again.',
    openDishes: 'Go to Dishes',
    share: 'Share',
    shareLabel: 'Share {{summary}}',
    finishLabel: 'Finish {{summary}}',
    actionsLabel: 'More actions for {{fileName}}',
    unfinished: 'Unfinished',
    refunding: 'Refund on its way',
    finish: 'Finish now',
    cancel: 'Cancel and keep my coins',
    deleteTitle: 'Delete this export?',
    deleteMessage:
      '“{{fileName}}” is removed from this phone. Exporting it again costs {{cost}} coins.',
  },

  recovery: {
    completed: 'Your {{type}} is ready',
    refunded: 'That export was cancelled, and you keep your coins',
    offerTitle_one: 'An export didn’t finish',
    offerTitle_other: '{{count}} exports didn’t finish',
    offerMessage:
      'You paid {{coinCount}} coins, but this phone has nothing to show for them. Take them back, unless you are still exporting on another phone.',
    offerConfirm: 'Return {{coinCount}} coins',
    offerCancel: 'Not now',
  },

  /** Text printed in the PDFs. */
  pages: {
    bestAttempt: 'Best so far',
    pinOutsideCrop: 'Outside this crop',
    pinHasVoiceNote: 'Voice note in the app',
    ratedAgainst: 'Against Try {{attemptNumber}}',
    ratedAgainstDeleted: 'Against an earlier try',
    changes: 'What you changed',
    weekBoard: 'Week board',
    weekNumber: 'Week {{weekNumber}}',
    remakeCount_one: '1 remake',
    remakeCount_other: '{{count}} remakes',
    dishCount_one: '1 dish',
    dishCount_other: '{{count}} dishes',
    attemptBesideReference: 'Try {{attemptNumber}}, beside Try {{referenceNumber}}',
    rating: '{{quality}}: {{rating}}',
  },
} as const;
