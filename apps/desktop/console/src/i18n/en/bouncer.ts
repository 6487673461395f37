export const bouncer = {
  title: 'Bouncer',
  subtitle: 'Ardour is the only DAW supported for bounces.',
  noProjectTitle: 'No project chosen.',
  noProjectDescription:
    'Choose an Ardour project, then bounce its stems from here or from your phone.',
  rowLimit: 'Showing the first {{rowCount}}',
  openDirectory: 'Open export folder',
  openFailed: 'The folder could not be opened. Check that it exists, or choose another.',
}

export const bounceSetup = {
  title: 'Project and files',
  hint: 'Changes apply from the next preflight. Levare reads the saved project, so save it in Ardour first.',
  projectFile: {
    label: 'Ardour project',
    unset: 'None',
    choose: 'Choose project',
    empty: 'There are no Ardour projects or folders here.',
  },
  exportDirectory: {
    label: 'Export folder',
    unset: 'The project’s export folder',
    choose: 'Choose export folder',
    empty: 'This folder has no subfolders.',
  },
  pattern: 'File name pattern',
  preview: 'Example file name',
  appendToken: 'Append {{token}}',
  exampleProject: 'Project',
  exampleStem: 'Strings',
  bitDepth: 'Bit depth',
  integerDepth: '{{bits}} bit',
  floatDepth: '{{bits}} float',
}

export const pathDialog = {
  path: 'Path',
  open: 'Go to this path',
  parent: 'Parent folder',
  home: 'Home folder',
  notFound: 'There is nothing at this path.',
  unreadable: 'This folder cannot be read. Check its permissions.',
  newDirectory: 'New folder',
  newName: 'Name of the new folder',
  create: 'Create folder',
  emptyName: 'Enter a name.',
  invalidName: 'A name cannot start with a dot or contain / \\ : * ? " < > |',
  notCreated: 'This folder is read-only, or has a file of that name.',
  useDefault: 'Use the project’s folder',
  useDirectory: 'Use this folder',
}
