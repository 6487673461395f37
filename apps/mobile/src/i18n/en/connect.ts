export const connect = {
  tagline: 'Shape your sound with your hand.',
  savedHosts: 'Saved hosts',
  savedHostsHint: 'Swipe or long-press a host for more options.',
  networkHosts: 'On this network',
  addManually: 'Add manually',
  searchAgain: 'Search again',
  noOtherHosts: 'No other hosts found',
  searchingOtherHosts: 'Looking for other hosts…',
  pair: 'Pair',
  discovery: {
    searching: {
      title: 'Looking for your desktop…',
      message: 'Start Levare Desktop on the computer that runs your DAW.',
    },
    listening: {
      title: 'No desktop host found.',
      message:
        'Make sure the desktop application is running and both devices are on the same Wi-Fi.',
    },
    denied: {
      title: 'Local network access is off.',
      message:
        'Levare needs it to find and reach your desktop. Turn on Local Network in system settings.',
    },
    failed: {
      title: 'The search didn’t work.',
      message: 'Check that Wi-Fi is on, then search again or add your desktop manually.',
    },
  },
  host: {
    readyToPair: 'Ready to pair',
    unpaired: 'No longer paired',
    available: 'Available',
    lastSeen: 'Last seen {{elapsedTime}}',
    favorite: 'Favorite',
  },
  actions: {
    rename: 'Rename',
    forget: 'Forget',
    addFavorite: 'Make favorite',
    removeFavorite: 'Remove favorite',
    favoriteHint: 'Levare connects to your favorite at launch.',
  },
  rename: {
    title: 'Rename host',
    label: 'Name',
    empty: 'Enter a name.',
    save: 'Save',
    unsaved: 'Save the new name?',
    discard: 'Discard',
  },
  forget: {
    title: 'Forget {{hostName}}?',
    message: 'To use it again, you’ll pair with a new code.',
    confirm: 'Forget host',
    decline: 'Keep host',
  },
}
