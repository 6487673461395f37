const AFTER_SEPARATOR_PATTERN = /(?<=[/\\])/

type Props = { path: string }

/** A path that wraps between its segments. */
export function PathText({ path }: Props) {
  return (
    <span className="type-mono mt-1 block wrap-anywhere">
      {path.split(AFTER_SEPARATOR_PATTERN).map((segment, index) => (
        <span key={index} className="inline-block">
          {segment}
        </span>
      ))}
    </span>
  )
}
