export const today = {
  welcome: 'Welcome, {{name}}',
  setupTitle: "Let's set up your family",
  setupMessage: 'A few short steps, and both homes see the same plan.',
  addChildDetail: 'Name, school and allergies',
  setSchedule: 'Set the home schedule',
  setScheduleDetail: 'Pick a pattern or make your own',
  inviteCoparent: 'Invite your co-parent',
  inviteCoparentDetail: 'They join free with a code',
  shortcuts: 'Go to',
  nothingSharedTitle: "You're in",
  nothingSharedMessage: 'When {{name}} shares an area with you, it will appear here.',
} as const
