export const englishBounceText = {
  labels: {
    daw: 'Ardour',
    project: 'Project file',
    range: 'Export range',
    tracks: 'Tracks',
    selection: 'Track selection',
    media: 'Media files',
    plugins: 'Plug-ins',
    mutedTracks: 'Mute status',
    soloedTracks: 'Solo status',
    routing: 'Routing to master',
    outputNames: 'File names',
    exportDirectory: 'Export folder',
    diskSpace: 'Disk space',
    silentOutputs: 'Silence check',
    clippedOutputs: 'Clipping check',
  },
  messages: {
    ardourFound: 'Ardour is the only DAW supported for bounces.',
    ardourMissing:
      'Ardour is the only DAW supported for bounces, and it was not found. Install Ardour 7.1 or later.',
    ardourTooOld:
      'The project was saved by Ardour {{projectVersion}}, but only Ardour {{installedVersion}} was found. Install Ardour {{projectVersion}}.',
    projectNotChosen: 'Choose an Ardour project in Levare Desktop.',
    projectNotFound: '{{path}} does not exist. Choose the project again in Levare Desktop.',
    projectUnreadable: '{{path}} cannot be read ({{reason}}). Check its drive and permissions.',
    projectNotArdour: '{{fileName}} is not an Ardour project. Choose a file that ends in .ardour.',
    projectDamaged: '{{fileName}} is incomplete or damaged. Save it again in Ardour.',
    projectTooOld: '{{fileName}} is from Ardour 5 or earlier. Save it in a current Ardour.',
    projectTooLarge: '{{fileName}} exceeds the limit of {{maxMegabytes}} MB for a project file.',
    rangeMissing: 'Set the session’s start and end markers in Ardour, then save.',
    rangeTooLong:
      '{{minutes}} minutes do not fit in a WAV file. Move the session’s end marker in Ardour, then save.',
    noTracks: 'No track reaches the master. Connect the tracks in Ardour, then save.',
    nothingSelected: 'Nothing is selected. Select tracks in Ardour, then save.',
    mediaMissing_one: '{{names}} is missing. Connect its drive or locate it in Ardour.',
    mediaMissing_other:
      '{{count}} files are missing. Connect their drive or locate them in Ardour: {{names}}',
    pluginsMissing_one: '{{names}} is missing. Install it or remove it in Ardour.',
    pluginsMissing_other:
      '{{count}} plug-ins are missing. Install them or remove them in Ardour: {{names}}',
    pluginsUnchecked: 'Ardour did not list its plug-ins, so they were not checked.',
    tracksMuted_one: '{{names}} is muted and will be silent.',
    tracksMuted_other: '{{count}} tracks are muted and will be silent: {{names}}',
    tracksSoloed_one: '{{names}} is soloed. The bounce ignores solo.',
    tracksSoloed_other: '{{count}} tracks are soloed. The bounce ignores solo: {{names}}',
    tracksUnrouted_one: '{{names}} does not reach the master and will be left out.',
    tracksUnrouted_other:
      '{{count}} tracks do not reach the master and will be left out: {{names}}',
    outputNameCollision:
      '{{firstName}} and {{secondName}} would both write {{fileName}}. Rename one in Ardour.',
    patternMissingStem:
      'Add {stem} or {number} to the pattern, so that each file has its own name.',
    patternUnknownToken:
      '{{token}} is not a placeholder. Use {project}, {stem}, {number} or {date}.',
    patternInvalidCharacter: 'A file name cannot contain this character: {{character}}',
    directoryNotWritable: 'Cannot write to {{path}}. Choose another folder in Levare Desktop.',
    diskSpaceLow:
      'The files need {{requiredMegabytes}} MB, but only {{availableMegabytes}} MB are free.',
    outputsSilent_one: '{{names}} contains only silence.',
    outputsSilent_other: '{{count}} files contain only silence: {{names}}',
    outputsClipped_one: '{{names}} clips. Lower its level, or export 32-bit float.',
    outputsClipped_other:
      '{{count}} files clip. Lower their level, or export 32-bit float: {{names}}',
    settingsChanged: 'The bounce settings changed after the preflight. Run the preflight again.',
    projectChanged: 'The project changed after the preflight. Run the preflight again.',
    outputExists: '{{fileName}} appeared after the preflight. Run the preflight again.',
    diskFull:
      'There is no room left for {{fileName}}. Free some disk space, then run the preflight again.',
    exportFailed: 'Ardour could not export {{fileName}}. Check that the project plays in Ardour.',
    exportStalled:
      'Ardour made no progress on {{fileName}} for {{seconds}} seconds and was stopped.',
    unexpectedError: 'The bounce stopped unexpectedly: {{reason}}',
  },
}
