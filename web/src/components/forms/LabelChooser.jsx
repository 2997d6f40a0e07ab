import { counted } from '@eqi/core/words';
import { useState } from 'react';
import { describeMachine, isInUse, matchesSearch, useMachines } from '../../hooks/useMachines.js';
import { Choice } from '../Choice.jsx';
import { Loaded } from '../Loaded.jsx';
import { Empty } from '../Page.jsx';

function MachineTicks({ machines, chosen, onChange }) {
  if (machines.length === 0) return <Empty title="No machine found">Try part of its number or name.</Empty>;
  const toggle = (code) =>
    onChange(chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code]);
  return (
    <div className="tick-list" role="group" aria-label="Machines to label">
      {machines.map((machine) => (
        <label key={machine.id} className="tick">
          <input
            type="checkbox"
            className="form-check-input"
            checked={chosen.includes(machine.qr_code)}
            onChange={() => toggle(machine.qr_code)}
          />
          {describeMachine(machine)}
        </label>
      ))}
    </div>
  );
}

/** `chosen` holds the QR codes of the ticked machines. */
export function LabelChooser({ chosen, onChange }) {
  const [search, setSearch] = useState('');
  const isListed = (machine) => isInUse(machine) && matchesSearch(machine, search);
  return (
    <div className="d-flex flex-column gap-2 mb-3">
      <Choice
        label="Find a machine"
        type="search"
        value={search}
        onChange={({ target }) => setSearch(target.value)}
      />
      <Loaded query={useMachines()}>
        {(machines) => (
          <MachineTicks machines={machines.filter(isListed)} chosen={chosen} onChange={onChange} />
        )}
      </Loaded>
      <span className="form-text mt-0">{counted(chosen.length, 'machine')} chosen</span>
    </div>
  );
}
