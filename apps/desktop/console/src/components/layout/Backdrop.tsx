export function Backdrop() {
  return (
    <svg
      viewBox="0 0 1200 800"
      preserveAspectRatio="xMaxYMid slice"
      className="fixed inset-0 -z-10 size-full opacity-13"
      aria-hidden
    >
      <circle cx="1130" cy="60" r="230" className="fill-primary" />
      <rect
        x="130"
        y="600"
        width="250"
        height="250"
        transform="rotate(-18 255 725)"
        className="fill-danger"
      />
      <path d="M860 800l270-270 120 330z" className="fill-warning" />
    </svg>
  )
}
