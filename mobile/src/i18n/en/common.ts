export const common = {
  appName: 'Porchlight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  done: 'Done',
  edit: 'Edit',
  delete: 'Delete',
  yes: 'Yes',
  no: 'No',
  you: 'You',
  youInSentence: 'you',
  everyone: 'Everyone',
  loading: 'Loading',
  tryAgain: 'Try again',
  notSet: 'Not set',
  clearField: 'Clear {{label}}',
  call: 'Call {{name}}',
  callFailed: "This device can't make calls. The number is {{phone}}.",
  formerMember: 'Former member',
  nameList: '{{leadingNames}} and {{lastName}}',
  deleteTitle: 'Delete {{label}}?',
  deleted: '{{label}} deleted',
  loadFailedTitle: "This didn't load",
  notFoundTitle: 'No longer here',
  retryInMinutes_one: "That's a few tries in a row. Please try again in a minute.",
  retryInMinutes_other: "That's a few tries in a row. Please try again in {{count}} minutes.",
  toastWithAction: '{{message}}. {{action}} is at the bottom of the screen.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is safe.',
  crashAction: 'Back to the start',
  crashReset: 'Download everything again',
  crashResetHint: 'This needs a connection. Changes that are waiting to send are kept.',
} as const

export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  yesterdayInSentence: 'yesterday',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
} as const

export const forms = {
  discardTitle: 'Discard your changes?',
  discardMessage: "What you've entered here won't be saved.",
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const

export const modules = {
  today: 'Today',
  family: 'Family',
  calendar: 'Calendar',
  requests: 'Requests',
  children: 'Children',
  timeline: 'Timeline',
  messages: 'Messages',
  contacts: 'Contacts',
  documents: 'Documents',
  wishlist: 'Wishlist',
  expenses: 'Expenses',
  activity: 'Activity',
  familySettings: 'Family settings',
  account: 'Account',
} as const

export const validation = {
  tooLong: 'Please keep this to {{count}} characters.',
} as const
