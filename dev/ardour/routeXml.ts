import { escapeAttribute } from '@levare/desktop/src/bounce/ardour/session/xml'
import type { PluginSpec, TrackSpec } from './projectSpec'

export type RouteModel = TrackSpec & {
  /** The route owns the 1,000 ids from this one. */
  id: number
  flag: 'MasterOut' | 'AudioBus' | 'AudioTrack' | 'MidiTrack'
  outputs: string[]
}

/** The names of the ports that each port is connected to. Ardour saves both ends. */
export type PortConnections = Map<string, string[]>

const PAN_CONTROLS = ['azimuth', 'width', 'elevation', 'frontback', 'lfe'].map((id) => `pan-${id}`)
const ROUTE_CONTROLS = ['solo', 'solo-iso', 'solo-safe', 'mute', 'phase']
const TRIGGER_SLOT_COUNT = 16

export const getPlaylistId = (route: RouteModel) => route.id + 1
export const getSourceId = (route: RouteModel) => route.id + 2
export const getRegionId = (route: RouteModel) => route.id + 3
export const getDataType = (route: RouteModel) => (route.flag === 'MidiTrack' ? 'midi' : 'audio')

/** Renders a route with the elements that Ardour 7 saves, so that it has a realistic size. */
export function renderRoute(
  route: RouteModel,
  busIds: Map<string, number>,
  connections: PortConnections,
): string {
  const name = escapeAttribute(route.name)
  const dataType = getDataType(route)
  const isTrack = route.flag.endsWith('Track')
  const solo = Number(route.isSoloed ?? false)
  const mute = Number(route.isMuted ?? false)
  let lastId = getRegionId(route)

  const renderControl = (controlName: string, value: number, attributes = '') =>
    `<Controllable name="${controlName}" id="${++lastId}" flags="" value="${value}" ${attributes}/>`

  const renderAutomation = (controlNames: string[], interpolation: string) => `<Automation>
      ${renderList(controlNames, (id) => `<AutomationList automation-id="${id}" id="${++lastId}" interpolation-style="${interpolation}" time-domain="AudioTime" state="Off"/>`)}
    </Automation>`

  const renderProcessor = (processorName: string, attributes: string, content = '') =>
    `<Processor id="${++lastId}" name="${processorName}" active="1" user-latency="0" use-user-latency="0" ${attributes}>${content}</Processor>`

  const renderPort = (portName: string, type = 'audio') =>
    `<Port type="${type}" name="${escapeAttribute(portName)}">
      ${renderList(connections.get(portName), (other) => `<Connection other="${escapeAttribute(other)}"/>`)}
    </Port>`

  const renderSidechain = () =>
    renderProcessor(
      `SC ${name}`,
      'own-input="1" own-output="1" type="sidechain"',
      `<IO name="SC ${name}" id="${++lastId}" direction="Input" default-type="audio">${renderPort(`SC ${route.name}/audio_in 1`)}</IO>`,
    )

  const renderPlugin = (plugin: PluginSpec) =>
    renderProcessor(
      escapeAttribute(plugin.name),
      `type="lv2" unique-id="${plugin.uri}" count="1" custom="0"`,
      `${plugin.sidechainSource ? renderSidechain() : ''}
      <lv2 last-preset-uri="" last-preset-label="" parameter-changed-since-last-preset="0">
        ${renderList(Object.entries(plugin.controls ?? {}), ([symbol, value]) => `<Port symbol="${symbol}" value="${value}"/>`)}
      </lv2>`,
    )

  const renderSend = (busName: string) =>
    renderProcessor(
      escapeAttribute(busName),
      `own-input="1" own-output="1" type="intsend" role="Aux" target="${busIds.get(busName)}" allow-feedback="0"`,
      renderControl('gaincontrol', 0.5),
    )

  const renderTrackProcessors = () => `
    ${renderProcessor(`recorder:${name}`, 'type="diskwriter" record-safe="0"')}
    ${renderProcessor(`player:${name}`, 'type="diskreader"')}
    ${renderProcessor('TriggerBox', `type="triggerbox" data-type="${dataType}" order="0"`, renderTriggers())}`

  const inputPorts =
    dataType === 'midi'
      ? renderPort(`${route.name}/midi_in 1`, 'midi')
      : renderList([1, 2], (channel) => renderPort(`${route.name}/audio_in ${channel}`))

  return `<Route version="7002" id="${route.id}" name="${name}" default-type="${dataType}" strict-io="1" active="${Number(!route.isInactive)}" denormal-protection="0" meter-point="MeterPostFader" disk-io-point="DiskIOPreFader" meter-type="MeterPeak" ${isTrack ? `${dataType}-playlist="${getPlaylistId(route)}"` : ''}>
    <PresentationInfo order="${route.id}" flags="${route.flag},OrderSet" color="0"/>
    ${renderControl('solo', solo, `self-solo="${solo}" soloed-by-upstream="0" soloed-by-downstream="0"`)}
    ${renderControl('solo-iso', 0, 'solo-isolated="0"')}
    ${renderControl('solo-safe', 0, 'solo-safe="0"')}
    <IO name="${name}" id="${++lastId}" direction="Input" default-type="${dataType}">${inputPorts}</IO>
    <IO name="${name}" id="${++lastId}" direction="Output" default-type="${dataType}">
      ${renderList([1, 2], (channel) => renderPort(`${route.name}/audio_out ${channel}`))}
    </IO>
    <MuteMaster mute-point="PostFader,Listen,Main" muted="${mute}"/>
    ${renderControl('mute', mute)}
    ${renderAutomation(ROUTE_CONTROLS, 'Discrete')}
    <Pannable>
      ${renderList(PAN_CONTROLS, (id) => renderControl(id, id === 'pan-azimuth' ? 0.5 : 0))}
      ${renderAutomation(PAN_CONTROLS, 'Linear')}
    </Pannable>
    ${isTrack ? renderTrackProcessors() : ''}
    ${route.flag === 'AudioBus' ? renderProcessor('Return', 'type="intreturn"') : ''}
    ${renderProcessor('Polarity', 'type="polarity"')}
    ${renderList(route.plugins, renderPlugin)}
    ${renderProcessor('Amp', 'type="amp"', renderAutomation(['gain'], 'Exponential') + renderControl('gaincontrol', 1))}
    ${renderList(route.sends, renderSend)}
    ${renderProcessor(`meter-${name}`, 'type="meter"')}
    ${renderProcessor(name, `own-input="1" own-output="0" output="${name}" type="main-outs" role="Main"`, '<PannerShell bypassed="0" user-panner="" linked-to-route="1"/>')}
    <Slavable/>
  </Route>`
}

export function renderList<Item>(items: Item[] | undefined, renderItem: (item: Item) => string) {
  return items?.map(renderItem).join('\n') ?? ''
}

function renderTriggers(): string {
  const indexes = Array.from({ length: TRIGGER_SLOT_COUNT }, (_, index) => index)
  return `<Triggers>
    ${renderList(indexes, (index) => `<Trigger name="" gain="1" color="3200171775" follow-count="1" use-follow-length="0" follow-length="1|0|0" legato="0" velocity-effect="0" follow-action-probability="0" quantization="1|0|0" launch-style="OneShot" follow-action-0="Again:0" follow-action-1="Stop:0" stretchable="1" cue_isolated="0" allow_patch_changes="1" stretch_mode="Crisp" index="${index}" segment-tempo="0" start="a0"/>`)}
  </Triggers>`
}
