/** `columns` maps a heading to the function that draws its cell. A wide table scrolls, by keyboard too. */
export function Table({ label, columns, rows }) {
  return (
    <div className="table-responsive" role="group" aria-label={label} tabIndex={0}>
      <table className="table table-striped align-middle" aria-label={label}>
        <thead className="table-dark">
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={row.id ?? index}>
              {Object.entries(columns).map(([heading, draw]) => (
                <td key={heading}>{draw(row, index)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function MachineCell({ machine }) {
  return (
    <>
      <div className="fw-semibold machine-number">{machine.mgmt_no}</div>
      <div className="text-body-secondary">{machine.name}</div>
    </>
  );
}
