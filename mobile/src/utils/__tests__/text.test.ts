import openApi from '../../../../server/openapi.json'
import { toDialableNumber } from '../phone'
import { formatEmailAddress, getDistinctInitials, joinNames } from '../text'
import { TEXT_LIMITS } from '../validation'

it.each([
  ['Maple Road', 'Harbour View', ['MR', 'HV']],
  ['The Old Rectory', 'The Flat', ['OR', 'F']],
  ["Mum's", "Mama's", ['MU', 'MA']],
  ['Home', 'Home', ['A', 'B']],
])('abbreviates %s and %s differently', (firstLabel, secondLabel, expectedInitials) => {
  expect(getDistinctInitials(firstLabel, secondLabel)).toEqual(expectedInitials)
})

it('joins names as a sentence', () => {
  expect(joinNames(['Mia', 'Leo', 'Ada'])).toBe('Mia, Leo and Ada')
})

it.each([
  ['07700 900123', '07700900123'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['(020) 7946-0018 ext. 12', '02079460018'],
])('dials %s as %s', (phone, expectedNumber) => {
  expect(toDialableNumber(phone)).toBe(expectedNumber)
})

it("uses the server's text limits", () => {
  const { ChildCreate, EventCreate } = openApi.components.schemas

  expect(TEXT_LIMITS).toEqual({
    name: ChildCreate.properties.name.maxLength,
    title: EventCreate.properties.title.maxLength,
    shortText: ChildCreate.properties.school.anyOf[0].maxLength,
    longText: ChildCreate.properties.notes.anyOf[0].maxLength,
  })
})

it('lets an email address wrap between its parts', () => {
  expect(formatEmailAddress('ada.lane@example.com').split('\u200B')).toEqual(['ada', '.lane@', 'example', '.com'])
})
