export const INVITE_CODE_LENGTH = 8

export function normalizeInviteCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '')
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`
}

/** The server's page at this address opens the app. Messaging apps make only web addresses tappable. */
export function buildInviteLink(apiBaseUrl: string, code: string): string {
  return `${apiBaseUrl.replace(/\/$/, '')}/join/${code}`
}

/** Returns the code of the invite link in `text`, which can be a URL or a whole shared message. */
export function parseInviteLink(text: string): string | undefined {
  return text.match(/\/join\/([A-Z0-9]{8})\b/i)?.[1]?.toUpperCase()
}
