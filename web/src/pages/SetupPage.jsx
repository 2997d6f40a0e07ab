import { deviceTimeZone, timeZoneNames } from '@eqi/core/periods';
import { setupSchema } from '@eqi/core/schemas/accounts';
import { Link, useSearchParams } from 'react-router';
import { CardPage } from '../components/CardPage.jsx';
import { Field } from '../components/Field.jsx';
import { Form } from '../components/Form.jsx';
import { NewAccountFields } from '../components/NewAccountFields.jsx';
import { useSetUp } from '../hooks/useSession.js';

export function SetupPage() {
  const code = useSearchParams()[0].get('code')?.trim();
  const setUp = useSetUp();
  if (!code) {
    return (
      <CardPage title="This link is incomplete">
        <p>Open the whole set-up link that the server printed when it started. It ends in a code.</p>
        <Link to="/">Already set up? Sign in</Link>
      </CardPage>
    );
  }
  if (setUp.isSuccess) {
    return (
      <CardPage title="Your organisation is ready">
        <p role="status" className="mb-0">
          Opening the phone app, where you add your first machine…
        </p>
      </CardPage>
    );
  }
  return (
    <CardPage title="Set up your organisation">
      <Form
        schema={setupSchema}
        defaults={{ code, site: { time_zone: deviceTimeZone() } }}
        mutation={setUp}
        submitLabel="Create organisation"
        submitClass="btn-primary w-100"
      >
        <Field name="organization" label="Organisation name" autoComplete="organization" />
        <Field name="site.name" label="Site name" hint="Your first site. You can add more later." />
        <Field
          name="site.time_zone"
          label="Time zone"
          list="time-zones"
          hint="The site's days and months follow it."
        />
        <datalist id="time-zones">
          {timeZoneNames().map((name) => (
            <option key={name} value={name} />
          ))}
        </datalist>
        <h2 className="mt-4 mb-3">First administrator</h2>
        <NewAccountFields />
      </Form>
    </CardPage>
  );
}
