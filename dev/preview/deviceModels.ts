export const deviceModels = {
  smallPhone: { label: 'Small phone', width: 320, height: 568, topInset: 20, bottomInset: 0 },
  phone: { label: 'Phone', width: 390, height: 844, topInset: 47, bottomInset: 34 },
  largePhone: { label: 'Large phone', width: 430, height: 932, topInset: 59, bottomInset: 34 },
  tabletPortrait: {
    label: 'Tablet, portrait',
    width: 820,
    height: 1180,
    topInset: 24,
    bottomInset: 20,
  },
  tablet: { label: 'Tablet, landscape', width: 1180, height: 820, topInset: 24, bottomInset: 20 },
}

export type DeviceModel = (typeof deviceModels)[keyof typeof deviceModels]
