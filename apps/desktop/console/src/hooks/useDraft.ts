import { useState, type ChangeEvent, type KeyboardEvent } from 'react'

type DraftOptions = {
  value: string
  /** Returns the error message for invalid text. */
  validateText: (text: string) => string | undefined
  onCommit: (text: string) => void
}

/**
 * Holds a field's text until blur or Enter, so that typing CC 74 never sends CC 7. Invalid text
 * stays in the field with its error. Escape, or a new `value`, discards the draft.
 */
export function useDraft({ value, validateText, onCommit }: DraftOptions) {
  const [draft, setDraft] = useState<{ baseValue: string; text: string; error?: string }>()
  const { text = value, error } = draft?.baseValue === value ? draft : {}

  function commitText(nextText: string) {
    const nextError = nextText === value ? undefined : validateText(nextText.trim())
    setDraft(nextError ? { baseValue: value, text: nextText, error: nextError } : undefined)
    if (!nextError && nextText !== value) onCommit(nextText.trim())
  }

  const inputProps = {
    value: text,
    error,
    onChange: (event: ChangeEvent<HTMLInputElement>) =>
      setDraft({ baseValue: value, text: event.target.value }),
    onBlur: () => commitText(text),
    onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Enter') commitText(text)
      if (event.key === 'Escape') setDraft(undefined)
    },
  }
  return { inputProps, commitText }
}
