export const notifications = {
  title: 'Notifications',
  channelName: 'Messages and updates',
  bellWithCount: 'Notifications, {{count}} new',
  new: 'New',
  emptyTitle: "You're up to date",
  emptyMessage: 'Messages, requests and changes from your family will appear here.',
  settings: 'Notification settings',

  permission: {
    askTitle: 'Know when something needs you',
    askMessage:
      'For messages, requests and changes. Your lock screen shows no details unless you choose.',
    ask: 'Turn on notifications',
    deniedTitle: 'Notifications are off on this phone',
    deniedMessage: "You'll still see what's new on the bell and the Messages tab.",
    openSettings: 'Open Settings',
  },

  delivery: 'How you hear',
  previews: 'Show previews',
  previewsDetail: 'Names and text on your lock screen',
  email: 'Email reminders',
  emailDetail: 'If a message or request waits 5 minutes. No details, and at most one an hour.',
  quietHours: 'Quiet hours',
  quietHoursDetail: 'No alerts or emails. The bell still lists everything.',
  quietStart: 'From',
  quietEnd: 'Until',
  quietTimeZone: "In your family's time zone, {{timeZone}}.",
  kindsTitle: 'Tell me about',
  kinds: {
    messages: 'Messages',
    requests: 'Requests and answers',
    calendar: 'Calendar changes',
    timeline: 'Timeline updates',
    expenses: 'Expenses',
    health: 'Allergies and medication',
    deletions: 'Anything deleted',
    members: 'Members and permissions',
  },
  delayNote:
    'While Porchlight is closed, your phone checks now and then, so a notification can take 15 minutes or more.',
} as const
