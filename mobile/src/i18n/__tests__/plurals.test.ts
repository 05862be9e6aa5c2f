it.each([
  [1, 'A photo'],
  [2, '2 photos'],
])('selects the plural form for %i without Intl.PluralRules, as on Hermes', (count, expectedText) => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is undefined')
  })

  jest.isolateModules(() => {
    require('@/i18n')
    expect(require('i18next').t('timeline.photoCount', { count })).toBe(expectedText)
  })

  expect(pluralRules).toHaveBeenCalled()
  pluralRules.mockRestore()
})
