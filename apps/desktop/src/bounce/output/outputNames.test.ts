import { chooseOutputNames } from './outputNames'

it.each([
  [[], ''],
  [['Other_v7.wav'], ''],
  [['Brass.wav'], '_v2'],
  [['BRASS.WAV'], '_v2'],
  [['Flo\u0308te.wav'], '_v2'],
  [['Brass_v2.wav', 'Flöte_v4.wav'], '_v5'],
])('beside %j gives every file the suffix %p', (existingNames, suffix) => {
  const options = { pattern: '{stem}', projectName: 'Cue', stemNames: ['Brass', 'Flöte'] }

  const fileNames = chooseOutputNames({ ...options, existingNames })

  expect(fileNames).toEqual([`Brass${suffix}.wav`, `Flöte${suffix}.wav`])
})
