/** React Native's URL class neither validates nor parses reliably, so links are matched with a pattern. */
const LINK_PATTERN =
  /^(https?:\/\/)?((?:[^\s/?#@:.\\<>%^|[\]]+\.)+[^\s/?#@:.\\<>%^|[\]\d]{2,})(?::\d{1,4})?([/?#]\S*)?$/i

/** Returns an absolute HTTP(S) URL, by default https, or undefined if `text` is not a web address. */
export function normalizeLink(text: string): string | undefined {
  const match = LINK_PATTERN.exec(text)
  if (!match) return undefined
  return match[1] ? text : `https://${text}`
}

export function getLinkHost(url: string): string {
  return LINK_PATTERN.exec(url)?.[2]?.replace(/^www\./i, '') ?? url
}
