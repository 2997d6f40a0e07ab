import { addDays, dayOf, wholeMonth } from '@eqi/core/periods';
import { FORM_NAMES, PAPER_NAMES } from '@eqi/core/schemas/forms';
import { useState } from 'react';
import { Choice } from '../components/Choice.jsx';
import { DAY_FILTERS } from '../components/Filters.jsx';
import { Download } from '../components/forms/Download.jsx';
import { LabelChooser } from '../components/forms/LabelChooser.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { useFilterControls } from '../hooks/useFilters.js';
import { useSite } from '../hooks/useSite.js';

const DESCRIPTIONS = {
  machines: 'Each machine with its status, last inspections and open faults.',
  'pre-work': 'Machines by days, a month to a sheet, then every check and fault.',
  monthly: 'Every item and reading, and the machines not inspected.',
  guidance: "Approvers' guidance, and their reasons for returning.",
  'qr-codes': 'Labels to print, cut out and fix to the machines.',
};

const LABEL_SCOPES = { all: 'All machines', chosen: 'Chosen machines' };

function FormList({ form, onChoose }) {
  return (
    <div role="radiogroup" aria-label="Form" className="d-flex flex-column gap-2">
      {Object.entries(FORM_NAMES).map(([key, name]) => (
        <label key={key} className="form-option">
          <input
            type="radio"
            name="form"
            className="form-check-input"
            checked={form === key}
            onChange={() => onChoose(key)}
          />
          <span>
            <span className="d-block fw-semibold">{name}</span>
            <span className="small text-body-secondary">{DESCRIPTIONS[key]}</span>
          </span>
        </label>
      ))}
    </div>
  );
}

export function FormsPage() {
  const { site } = useSite();
  const [values, change] = useFilterControls();
  const [chosen, setChosen] = useState([]);
  const thisMonth = wholeMonth(dayOf(Date.now(), site.time_zone));
  const months = { 'This month': thisMonth, 'Last month': wholeMonth(addDays(thisMonth.from, -1)) };
  const settings = { ...thisMonth, paper: 'a4', labels: 'all', ...values };
  const { from, to, paper, labels } = settings;
  const form = Object.hasOwn(FORM_NAMES, values.form) ? values.form : 'machines';
  const isLabels = form === 'qr-codes';
  const isChoosing = isLabels && labels === 'chosen';
  const bind = (name) => ({
    value: settings[name],
    onChange: ({ target }) => change({ [name]: target.value }),
  });
  const scope = isLabels ? { qr_codes: isChoosing ? chosen.join(',') : undefined } : { from, to };

  return (
    <Page title="Forms" subtitle={`For ${site.name}`}>
      <div className="two-columns even">
        <Panel title="Choose a form">
          <FormList form={form} onChoose={(key) => change({ form: key })} />
        </Panel>
        <Panel title={FORM_NAMES[form]}>
          {!isLabels && (
            <>
              <div className="filters mb-2">
                {DAY_FILTERS.map((filter) => (
                  <Choice key={filter.name} {...filter} {...bind(filter.name)} />
                ))}
              </div>
              <div className="d-flex gap-2 mb-3">
                {Object.entries(months).map(([name, days]) => (
                  <button
                    key={name}
                    type="button"
                    className="btn btn-outline-secondary btn-sm"
                    onClick={() => change(days)}
                  >
                    {name}
                  </button>
                ))}
              </div>
            </>
          )}
          <div className="filters mb-3">
            <Choice label="Paper" options={PAPER_NAMES} {...bind('paper')} />
            {isLabels && <Choice label="Labels for" options={LABEL_SCOPES} {...bind('labels')} />}
          </div>
          {isChoosing && <LabelChooser chosen={chosen} onChange={setChosen} />}
          <Download request={{ form, paper, ...scope }} />
        </Panel>
      </div>
    </Page>
  );
}
