import { loginSchema } from '@eqi/core/schemas/accounts';
import { CardPage } from '../components/CardPage.jsx';
import { Field } from '../components/Field.jsx';
import { Form } from '../components/Form.jsx';
import { SingleSignOn } from '../components/SingleSignOn.jsx';
import { useSignIn } from '../hooks/useSession.js';

export function SignInPage() {
  return (
    <CardPage title="Sign in">
      <Form schema={loginSchema} mutation={useSignIn()} submitLabel="Sign in" submitClass="btn-primary w-100">
        <Field name="email" label="Email" type="email" autoComplete="username" />
        <Field name="password" label="Password" type="password" autoComplete="current-password" />
      </Form>
      <SingleSignOn />
      <p className="form-text mt-3 mb-1">Forgotten your password? Ask your administrator for a new link.</p>
      <p className="form-text mb-0">
        Inspecting a machine? <a href="/app/">Open the phone app</a>.
      </p>
    </CardPage>
  );
}
