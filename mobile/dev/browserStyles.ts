/** On a phone, a multiline input starts at one line and grows with its text. */
export function applyBrowserStyles(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>')
}
