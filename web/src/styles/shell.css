.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  color: var(--brand);
  font-weight: 700;
}

.card-page {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  min-height: 100dvh;
  padding: 1rem;
}
