import { Platform } from 'react-native'

export function setPlatform(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform)
}
