import { lightColors } from '@levare/shared/theme'

export type IconSpec = {
  /** Relative to apps/mobile. */
  outputPath: string
  sizePx: number
  /** The size of the logo's view box as a fraction of `sizePx`. */
  logoScale: number
  /** Transparent when absent. */
  background?: string
  /** Draws the logo in white, for icons that the system tints. */
  isMonochrome?: boolean
}

/** The same as in the app's LaunchScreen, which takes over from the native launch screen. */
const LAUNCH_LOGO_SIZE_PT = 120

const IOS_ASSETS = 'ios/Levare/Images.xcassets'

const iosIcons: IconSpec[] = [
  ...[
    { name: 'AppIcon', background: lightColors.background },
    { name: 'AppIcon-dark' },
    { name: 'AppIcon-tinted', background: '#000000', isMonochrome: true },
  ].map(({ name, ...appearance }) => ({
    ...appearance,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/${name}.png`,
    sizePx: 1024,
    logoScale: 0.74,
  })),
  ...[2, 3].map((scale) => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE_PT * scale,
    logoScale: 1,
  })),
]

const ANDROID_RESOURCES = 'android/app/src/main/res'
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

// Android masks the adaptive foreground and the launch logo to the central two thirds.
const androidIcons: IconSpec[] = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    logoScale: 0.74,
    background: lightColors.background,
  },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, logoScale: 0.48 },
  { type: 'drawable', name: 'launch_logo', sizeDp: 288, logoScale: LAUNCH_LOGO_SIZE_PT / 288 },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, logoScale: 1, isMonochrome: true },
].flatMap(({ type, name, sizeDp, ...appearance }) =>
  Object.entries(ANDROID_SCALE_BY_DENSITY).map(([density, scale]) => ({
    ...appearance,
    outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    sizePx: sizeDp * scale,
  })),
)

export const iconSpecs = [...iosIcons, ...androidIcons]
