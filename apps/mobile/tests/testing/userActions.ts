import { act, fireEvent, screen } from '@testing-library/react-native'
import { waitUntil } from './clock'

export function findText(text: string | RegExp) {
  return waitUntil(() => screen.getByText(text))
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

export async function pressControl(role: string, name: string | RegExp) {
  const element = await waitUntil(() => screen.getByRole(role, { name, disabled: false }))
  await act(async () => fireEvent.press(element))
}

export const pressButton = (name: string | RegExp) => pressControl('button', name)

export const openTab = (name: string) => pressButton(new RegExp(`^${name}(,|$)`))

export async function enterText(label: string, text: string) {
  const input = await waitUntil(() => screen.getByLabelText(label))
  await act(async () => fireEvent.changeText(input, text))
}
