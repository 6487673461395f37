type Props = { className: string }

export function Logo({ className }: Props) {
  return (
    <svg viewBox="0 0 100 100" className={className} aria-hidden>
      <g transform="rotate(-18 50 50)">
        <path d="M6 50a44 44 0 0 0 88 0z" className="fill-primary" />
        <rect x="14" y="21" width="25" height="25" className="fill-danger" />
        <path d="M48 46h40L68 10z" className="fill-warning" />
      </g>
    </svg>
  )
}
