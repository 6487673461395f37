import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs'
import path from 'node:path'

const NODE_MODULES = path.join(__dirname, '../../node_modules')

/**
 * Builds a copy of @julusian/midi in `directory` with RtMidi's JACK backend. The published Linux
 * binary needs the ALSA sequencer, a kernel device that containers lack.
 */
export function buildJackLibrary(directory: string): string {
  const libraryDirectory = path.join(directory, 'midi')
  cpSync(path.join(NODE_MODULES, '@julusian/midi'), libraryDirectory, { recursive: true })
  symlinkSync(NODE_MODULES, path.join(directory, 'node_modules'))
  mkdirSync(path.join(libraryDirectory, 'build/Release'), { recursive: true })

  const sources = readdirSync(path.join(libraryDirectory, 'src-cpp'))
    .filter((name) => name.endsWith('.cpp'))
    .map((name) => `src-cpp/${name}`)
  const includeFlags = [
    path.join(process.execPath, '../../include/node'),
    path.join(NODE_MODULES, 'node-addon-api'),
    'vendor/rtmidi',
  ].map((includeDirectory) => `-I${includeDirectory}`)
  const compilerFlags = ['-std=c++17', '-shared', '-fPIC', '-D__UNIX_JACK__', ...includeFlags]
  const linkerFlags = ['-ljack', '-lpthread', '-o', 'build/Release/midi.node']

  execFileSync('g++', [...compilerFlags, 'vendor/rtmidi/RtMidi.cpp', ...sources, ...linkerFlags], {
    cwd: libraryDirectory,
    stdio: 'pipe',
  })
  return libraryDirectory
}
