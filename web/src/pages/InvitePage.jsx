import { acceptInvitationSchema } from '@eqi/core/schemas/accounts';
import { Link, useSearchParams } from 'react-router';
import { CardPage } from '../components/CardPage.jsx';
import { Form } from '../components/Form.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { NewAccountFields } from '../components/NewAccountFields.jsx';
import { useAcceptInvitation, useInvitation } from '../hooks/useSession.js';

function Welcome({ member }) {
  return (
    <CardPage title="Your password is set">
      <p role="status">
        From now on, sign in as <strong>{member.email}</strong>.
      </p>
      <a className="btn btn-primary" href="/app/">
        Open the phone app
      </a>
      <h2 className="mt-4">Add it to your home screen</h2>
      <p className="mb-2">It then opens with one tap, with or without signal. With the app open:</p>
      <ul className="ps-3">
        <li>
          <strong>iPhone:</strong> in Safari, tap Share, then Add to Home Screen.
        </li>
        <li>
          <strong>Android:</strong> in Chrome, open the ⋮ menu, then Add to Home screen.
        </li>
      </ul>
      <h2>Server address</h2>
      <p className="mb-2">If your company gave you an installed app, type this when it asks:</p>
      <p className="address">{window.location.origin}</p>
      <Link to="/">At a computer? Open the web app</Link>
    </CardPage>
  );
}

function PasswordStep({ code, accept }) {
  const invitation = useInvitation(code);
  return (
    <CardPage title="Set your password">
      <Loaded query={invitation}>
        {({ organization, email, display_name }) => (
          <Form
            schema={acceptInvitationSchema}
            defaults={{ code, email, display_name: display_name ?? '' }}
            mutation={accept}
            submitLabel="Set password"
            submitClass="btn-primary w-100"
          >
            <p>
              <strong>{organization}</strong> uses this app to inspect its equipment.
            </p>
            <NewAccountFields emailFixed />
          </Form>
        )}
      </Loaded>
      {invitation.isError && (
        <p className="mb-0">
          Already set your password? <a href="/app/">Open the phone app</a>.
        </p>
      )}
    </CardPage>
  );
}

export function InvitePage() {
  const code = useSearchParams()[0].get('code')?.trim();
  const accept = useAcceptInvitation();
  if (!code) {
    return (
      <CardPage title="This link is incomplete">
        <p className="mb-0">
          Open the whole link that you were sent, or ask your administrator for a new one.
        </p>
      </CardPage>
    );
  }
  return accept.isSuccess ? (
    <Welcome member={accept.data.member} />
  ) : (
    <PasswordStep code={code} accept={accept} />
  );
}
