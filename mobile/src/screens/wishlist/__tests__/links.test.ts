import { normalizeLink } from '../links'

it.each([
  ['example.com/bike', 'https://example.com/bike'],
  ['http://shop.example.co.uk:8080/a?b=c', 'http://shop.example.co.uk:8080/a?b=c'],
])('reads %s as %s', (text, expectedUrl) => {
  expect(normalizeLink(text)).toBe(expectedUrl)
})

it.each(['javascript:alert(1)', 'javascript://example.com/', 'mailto:a@example.com', 'https://a.com@b.com', 'a bike'])(
  'refuses %s',
  (text) => {
    expect(normalizeLink(text)).toBeUndefined()
  }
)
