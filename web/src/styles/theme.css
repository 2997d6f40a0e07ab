/* The look, laid over Bootstrap. The state colours are the phone app's. */
:root {
  --brand: #170049;
  --brand-hover: #3a1d7a;
  --page: #f1f0f6;
  --line: #dedce8;
  --ok: #1b7f45;
  --ng: #c0392b;
  --na: #5a6268;
  --waiting: #ffe3b3;
  --bs-body-font-family: 'Open Sans', system-ui, sans-serif;
  --bs-secondary-color: #565463;
  --bs-link-color-rgb: 0, 86, 179;
}

body {
  background: var(--page);
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  font-weight: 700;
}

h2 {
  color: var(--brand);
  font-size: 1.0625rem;
  font-weight: 700;
}

h3 {
  font-size: 0.9375rem;
  font-weight: 700;
}

.card {
  --bs-card-border-width: 0;
  --bs-card-border-radius: 10px;
  box-shadow: 0 1px 3px rgb(23 0 73 / 10%);
}

.btn {
  --bs-btn-border-radius: 8px;
  --bs-btn-font-weight: 600;
}

.btn-primary,
.btn-outline-primary {
  --bs-btn-border-color: var(--brand);
  --bs-btn-hover-bg: var(--brand-hover);
  --bs-btn-hover-border-color: var(--brand-hover);
  --bs-btn-active-bg: var(--brand);
  --bs-btn-active-border-color: var(--brand);
  --bs-btn-disabled-border-color: var(--na);
}

.btn-primary {
  --bs-btn-bg: var(--brand);
  --bs-btn-disabled-bg: var(--na);
}

.btn-outline-primary {
  --bs-btn-color: var(--brand);
  --bs-btn-disabled-color: var(--na);
}

.form-label {
  margin-bottom: 0.25rem;
  font-size: 0.875rem;
  font-weight: 600;
}

.form-control,
.form-select,
.form-check-input {
  border-color: #8a8797;
}

.form-control[readonly] {
  background: var(--page);
}

.form-check-input:checked {
  border-color: var(--brand);
  background-color: var(--brand);
}

.tick {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.25rem;
}

.tick input {
  margin: 0;
}

.table {
  --bs-table-striped-bg: #f7f6fa;
  margin: 0;
  font-size: 0.875rem;
  overflow-wrap: break-word;
}

.table-dark {
  --bs-table-bg: #221b38;
  white-space: nowrap;
}

.table > :not(caption) > * > * {
  padding: 0.625rem 0.75rem;
  max-width: 24rem;
}

.table-responsive {
  position: relative;
  border-radius: 6px;
}

.badge {
  --bs-badge-font-size: 0.75rem;
  --bs-badge-font-weight: 600;
}

.tone-good {
  background: var(--ok);
}

.tone-bad {
  background: var(--ng);
}

.tone-quiet {
  background: var(--na);
}

.tone-waiting {
  background: var(--waiting);
  color: #5c3600;
}

.typed {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.address {
  padding: 0.625rem 0.75rem;
  border-radius: 8px;
  background: var(--page);
  font-weight: 600;
  user-select: all;
}

@media (pointer: coarse), (max-width: 575px) {
  .btn,
  .form-control,
  .form-select,
  .tick {
    min-height: 48px;
    align-content: center;
  }
}
