import { Fragment } from 'react'

type Props = { name: string }

/** Wraps after underscores. Unlike a zero-width space, `<wbr>` is not copied with the name. */
export function WrappingName({ name }: Props) {
  return name.split(/(?<=_)/).map((part, index) => (
    <Fragment key={index}>
      {part}
      {part.endsWith('_') && <wbr />}
    </Fragment>
  ))
}
