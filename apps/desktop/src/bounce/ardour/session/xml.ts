import { SaxesParser } from 'saxes'

export type XmlElement = {
  name: string
  attributes: Record<string, string>
  children: XmlElement[]
  /** The element's extent in the parsed text, closing tag included. */
  startIndex: number
  endIndex: number
}

/** Returns a document node whose only child is the root. Throws if `text` is not well-formed. */
export function parseXml(text: string): XmlElement {
  const document = { name: '', attributes: {}, children: [], startIndex: 0, endIndex: text.length }
  const openElements: XmlElement[] = [document]
  const parser = new SaxesParser()

  parser.on('opentag', ({ name, attributes }) => {
    const startIndex = text.lastIndexOf('<', parser.position - 1)
    const element = { name, attributes, children: [], startIndex, endIndex: parser.position }
    openElements.at(-1)?.children.push(element)
    openElements.push(element)
  })
  parser.on('closetag', () => {
    const element = openElements.pop()
    if (element) element.endIndex = parser.position
  })
  parser.write(text).close()
  return document
}

/** Returns the elements at a path of names below `parent`, such as `'Routes', 'Route'`. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [parent],
  )
}

/** Returns the elements called `name` at any depth below `parent`. */
export function findDescendants(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) => {
    const descendants = findDescendants(child, name)
    return child.name === name ? [child, ...descendants] : descendants
  })
}

/** Replaces whole elements and keeps all other text as it is. An outer replacement wins. */
export function replaceElements(text: string, replacements: Map<XmlElement, string>): string {
  const parts: string[] = []
  let index = 0
  const sortedReplacements = [...replacements].sort(([a], [b]) => a.startIndex - b.startIndex)
  for (const [element, replacement] of sortedReplacements) {
    if (element.startIndex < index) continue
    parts.push(text.slice(index, element.startIndex), replacement)
    index = element.endIndex
  }
  return parts.join('') + text.slice(index)
}

export function renderElement(
  name: string,
  attributes: XmlElement['attributes'],
  content = '',
): string {
  const renderedAttributes = Object.entries(attributes).map(
    ([key, value]) => `${key}="${escapeAttribute(value)}"`,
  )
  return `<${name} ${renderedAttributes.join(' ')}>${content}</${name}>`
}

export function escapeAttribute(value: string): string {
  return value.replace(/[<&"\t\r\n]/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** Ardour saves a set of flags as a comma-separated `flags` attribute. */
export function hasFlag(element: XmlElement, flag: string): boolean {
  return element.attributes.flags?.split(',').includes(flag) ?? false
}
