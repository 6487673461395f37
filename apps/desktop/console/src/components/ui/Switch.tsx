type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void }

export function Switch({ label, isOn, onChange }: Props) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={isOn}
      className="group flex min-h-target w-full items-center justify-between gap-3 rounded-control text-left"
      onClick={() => onChange(!isOn)}
    >
      {label}
      <span className="w-13 shrink-0 rounded-full border border-outline bg-surfaceVariant p-0.5 transition group-active:brightness-90 group-aria-checked:bg-primary">
        <span className="block size-5.5 rounded-full bg-textSubtle group-aria-checked:translate-x-5.5 group-aria-checked:bg-onPrimary motion-safe:transition" />
      </span>
    </button>
  )
}
