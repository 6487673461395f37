export function Backdrop() {
  return (
    <div className="fixed inset-0 -z-10 overflow-hidden opacity-13 *:absolute">
      <div className="-top-[20vmin] -right-[20vmin] size-[60vmin] rounded-full bg-primary" />
      <div className="-bottom-[8vmin] left-[12%] size-[32vmin] -rotate-18 bg-danger" />
      <div className="-right-[8vmin] -bottom-[8vmin] size-[50vmin] bg-warning [clip-path:polygon(0_85%,70%_15%,100%_100%)]" />
    </div>
  )
}
