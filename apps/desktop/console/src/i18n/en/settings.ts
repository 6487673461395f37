export const settings = {
  title: 'Settings',
  subtitle: 'Changes are saved as you make them.',
  output: 'MIDI output',
  outputHint: 'Your mappings play here. In your DAW, enable this port as an input.',
  input: 'MIDI input',
  inputHint:
    'Levare listens here for keyswitches. Choose your keyboard, or send a track to this port.',
  virtualPort: 'Levare (virtual port)',
  noPort: 'None',
  portErrors: {
    missing: 'This port is disconnected. Levare reopens it as soon as it is back.',
    failed: 'This port could not be opened. Another app may be using it.',
  },
  loopbackPort:
    'On Windows, Levare cannot create its own MIDI port. Add a loopback port with a tool such as loopMIDI, then choose it here and in your DAW.',
  noMidiTitle: 'No MIDI system found.',
  noMidiDescription:
    'Pairing and bounces work without it. On Linux, load the ALSA sequencer with this command:',
  checkAgain: 'Check again',
  stillNoMidi: 'Still none. If you just installed ALSA, restart Levare Desktop.',
  general: 'General',
  language: 'Language',
  locales: { system: 'System', en: 'English', de: 'Deutsch' },
  data: 'Your data',
  privacy: 'Privacy',
  privacyText:
    'No account and no analytics. Phones connect over your local network, without encryption, so use one you trust.',
  file: 'Settings file',
}
