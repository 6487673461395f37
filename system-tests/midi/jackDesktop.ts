// The entry point of Levare Desktop on the JACK build of the MIDI library. It is a separate
// process because libjack reads its server name from an environment that Jest cannot change.
import { createRequire } from 'node:module'
import { printStatus } from '@levare/desktop/src/cli/printStatus'
import { violins } from '@levare/desktop/src/articulation/testing/orchestraSets'
import { createRtMidiDriver } from '@levare/desktop/src/midi/rtMidiDriver'
import { createDesktopEnvironment } from '@levare/desktop/src/testing/testDesktop'

const jackLibrary = createRequire(__filename)(process.argv[2])
const environment = createDesktopEnvironment()

process.on('SIGTERM', environment.dispose)
environment
  .startDesktop({ midiDriver: createRtMidiDriver(jackLibrary, 'linux') })
  .then((desktop) => {
    desktop.services.updatePreferences({ articulationSets: [violins] })
    printStatus(desktop)
  })
