export const lightColors = {
  background: '#f4efdf',
  surface: '#fbf7ec',
  surfaceVariant: '#e6dcc4',
  text: '#171512',
  textMuted: '#4b453b',
  textSubtle: '#645b4f',
  outline: '#1f1b16',
  divider: '#d6cbb0',
  primary: '#2d5fe5',
  onPrimary: '#ffffff',
  /** For fills. Red text uses `dangerText`, which meets WCAG AA on every surface. */
  danger: '#d93025',
  onDanger: '#ffffff',
  dangerText: '#b8231a',
  /** For fills only. */
  warning: '#e8b83d',
  onWarning: '#171512',
  success: '#13702f',
}

export type Colors = typeof lightColors
export type ColorToken = keyof Colors

export const darkColors: Colors = {
  background: '#12100d',
  surface: '#1a1713',
  surfaceVariant: '#2a241d',
  text: '#f5eedf',
  textMuted: '#d1c4af',
  textSubtle: '#998d79',
  outline: '#7d7468',
  divider: '#332d25',
  primary: '#6d90f4',
  onPrimary: '#12100d',
  danger: '#f05244',
  onDanger: '#12100d',
  dangerText: '#f05244',
  warning: '#f2c94c',
  onWarning: '#171512',
  success: '#22c55e',
}
