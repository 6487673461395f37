import { act } from '@testing-library/react-native'
import { launchPairedApp } from './testing/appFixture'
import { findText, pressButton } from './testing/userActions'

it('recovers from a render error', async () => {
  const { application } = await launchPairedApp()
  jest.spyOn(console, 'error').mockImplementationOnce(() => {})
  act(() => application.stores.performance.setState({ ccValues: null }))
  act(() => application.stores.performance.setState({ ccValues: [] }))

  await pressButton('Reload Levare')

  expect(await findText('Start streaming')).toBeOnTheScreen()
})
