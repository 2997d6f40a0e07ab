import { useFormDownload } from '../../hooks/useFormDownload.js';
import { ActionButton } from '../ActionButton.jsx';
import { ErrorAlert } from '../ErrorAlert.jsx';

const BUTTONS = { pdf: 'btn-primary', csv: 'btn-outline-primary' };

/** `request` is the form's name with its query. */
export function Download({ request }) {
  const download = useFormDownload();
  return (
    <>
      <ErrorAlert error={download.error} />
      <div className="d-flex flex-wrap gap-2">
        {Object.entries(BUTTONS).map(([format, className]) => (
          <ActionButton
            key={format}
            className={className}
            busy={download.isPending && download.variables.format === format}
            onClick={() => download.isPending || download.mutate({ ...request, format })}
          >
            Download {format.toUpperCase()}
          </ActionButton>
        ))}
      </div>
      <div role="status">
        {download.isPending && (
          <>
            <p className="mt-3 mb-2">
              Making the form… A long period at a large site can take a minute or more.
            </p>
            <progress className="w-100" aria-label="Making the form" />
          </>
        )}
        {download.isSuccess && <p className="small mt-3 mb-0 text-success">Downloaded {download.data}</p>}
      </div>
    </>
  );
}
