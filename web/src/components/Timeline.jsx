/** Each entry is `{name, when, by, details}`, oldest first. */
export function Timeline({ entries }) {
  return (
    <ol className="timeline">
      {entries.map(({ name, when, by, details }, index) => (
        <li key={index}>
          <h3 className="mb-0">{name}</h3>
          <div className="small text-body-secondary">{[when, by].filter(Boolean).join(' · ')}</div>
          {details}
        </li>
      ))}
    </ol>
  );
}
