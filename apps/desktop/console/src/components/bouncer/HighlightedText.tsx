import { splitByMatches } from '@levare/shared/job'
import { WrappingName } from './WrappingName'

type Props = { text: string; query: string }

export function HighlightedText({ text, query }: Props) {
  return (
    <span>
      {splitByMatches(text, query).map((part, index) =>
        part.isMatch ? (
          <mark key={index} className="bg-warning text-onWarning">
            {part.text}
          </mark>
        ) : (
          <WrappingName key={index} name={part.text} />
        ),
      )}
    </span>
  )
}
