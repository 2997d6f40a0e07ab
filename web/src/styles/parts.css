.filters {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr));
  gap: 0.75rem;
}

.filters select {
  text-overflow: ellipsis;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 1rem;
}

.count {
  color: var(--bs-secondary-color);
  font-size: 0.875rem;
  text-decoration: none;
}

.count:hover {
  box-shadow: 0 0 0 2px var(--brand);
}

.count-figure {
  color: var(--brand);
  font-size: 1.75rem;
  font-weight: 700;
}

.count-figure small {
  font-size: 1rem;
}

.count-urgent {
  color: var(--ng);
}

.two-columns,
.two-columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
}

@media (min-width: 1100px) {
  .two-columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }

  .two-columns.even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.empty {
  padding: 2rem 1rem;
  border: 1px dashed #b6b3c4;
  border-radius: 8px;
  text-align: center;
}

.machine-number {
  width: max-content;
  max-width: 14rem;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 13rem), 1fr));
  gap: 0.75rem 1rem;
  margin: 0;
}

.facts dt {
  color: var(--bs-secondary-color);
  font-size: 0.8125rem;
  font-weight: 400;
}

.facts dd {
  margin: 0;
}

.timeline {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  margin: 0;
  padding: 0;
  list-style: none;
}

.timeline li {
  padding-left: 0.75rem;
  border-left: 3px solid var(--line);
}

.photo-tile {
  display: grid;
  place-content: center;
  width: 100px;
  height: 100px;
  overflow: hidden;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: var(--page);
  font-size: 0.8125rem;
  text-align: center;
}

.photo-tile img {
  width: 100px;
  height: 100px;
  object-fit: cover;
}

.photo-viewer {
  border: 0;
  border-radius: 10px;
}

.photo-viewer::backdrop {
  background: rgb(0 0 0 / 50%);
}

.photo-viewer img {
  max-width: 100%;
  max-height: 80dvh;
}

.form-option {
  display: flex;
  gap: 0.75rem;
  padding: 0.75rem;
  border: 1px solid var(--line);
  border-radius: 8px;
  cursor: pointer;
}

.form-option:has(:checked) {
  border-color: var(--brand);
  background: var(--page);
}

.tick-list {
  max-height: 16rem;
  overflow-y: auto;
  padding: 0.25rem 0.75rem;
  border: 1px solid var(--line);
  border-radius: 8px;
}

progress {
  accent-color: var(--brand);
}
