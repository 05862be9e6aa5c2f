import { signInDemoUser } from '../../mobile/test/testApi'
import { fillField, pressButton } from '../support/actions'
import { openModule } from '../support/familyModules'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'

const VALIDATION_ERROR = {
  status: 422,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'invalid_input', detail: '' },
}

const EDIT_FORMS = [
  { name: 'child-form', url: /\/children(\/|\?|$)/, row: 'Mia', buttons: ['Edit profile'], field: 'School' },
  {
    name: 'contact-form',
    url: /\/contacts/,
    row: 'Contacts',
    buttons: [/^Oakfield/, 'Edit or delete contact', 'Edit contact'],
    field: 'Role',
  },
  {
    name: 'document-form',
    url: /\/documents/,
    row: 'Documents',
    buttons: [/^Asthma plan/, 'Edit or delete document', 'Rename or edit'],
    field: 'Title',
  },
  {
    name: 'timeline-form',
    url: /\/timeline-entries/,
    row: 'Timeline',
    buttons: ['Edit or delete update', 'Edit update'],
    field: 'Update',
  },
]

// Only "Not sent" opens an edit form before its record has loaded.
for (const { name, url, row, buttons, field } of EDIT_FORMS) {
  test(`${name}, loading and error`, async ({ openApp }) => {
    const page = await openApp(await signInDemoUser('alex'))
    await page.route(url, (route) =>
      route.request().method() === 'PATCH' ? route.fulfill(VALIDATION_ERROR) : route.fallback()
    )
    await openModule(page, row)
    for (const button of buttons) await pressButton(page, button)
    await fillField(page, field, 'Changed')
    await pressButton(page, 'Save')
    await pressButton(page, "1 change wasn't sent")

    await captureLoadingAndError(page, name, {
      url,
      openScreen: () => pressButton(page, "1 change wasn't sent").then(() => pressButton(page, 'Edit')),
    })
  })
}
