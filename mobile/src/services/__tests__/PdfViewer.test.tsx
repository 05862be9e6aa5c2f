import { render, screen } from '@testing-library/react-native'
import { startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

import { PdfViewer } from '../PdfViewer'

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }))
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }))
jest.mock('expo-file-system', () => ({
  File: class {
    contentUri = 'content://porchlight/Plan.pdf'
  },
}))

const renderViewer = () => render(<PdfViewer uri="file:///Plan.pdf" title="Plan" />)

if (Platform.OS === 'ios') {
  it('shows the local file in a web view', async () => {
    await renderViewer()

    expect(screen.getByLabelText('Plan')).toHaveProp('source', { uri: 'file:///Plan.pdf' })
  })
} else {
  it("grants the phone's PDF app access to the file", async () => {
    await renderViewer()

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://porchlight/Plan.pdf',
      type: 'application/pdf',
      flags: 1,
    })
  })

  it('says when no app opens PDFs', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('No activity found'))

    await renderViewer()

    expect(await screen.findByText(/^No app on this phone opens PDFs/)).toBeOnTheScreen()
  })
}
