/** A button that shows its work. A busy one ignores presses but keeps the keyboard's focus. */
export function ActionButton({ busy, className = 'btn-primary', onClick, children, ...props }) {
  return (
    <button
      type="button"
      className={`btn ${className}`}
      aria-busy={busy}
      onClick={busy ? undefined : onClick}
      {...props}
    >
      {busy && <span className="spinner-border spinner-border-sm me-2" aria-hidden="true" />}
      {children}
    </button>
  );
}
