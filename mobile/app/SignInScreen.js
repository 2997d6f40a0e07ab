import { loginSchema } from '@eqi/core/schemas/accounts';
import { counted } from '@eqi/core/words';
import { zodResolver } from '@hookform/resolvers/zod';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createClient } from '../api/client.js';
import { serverAddress } from '../api/serverAddress.js';
import { BoundField } from '../components/Form/TextField.js';
import { SingleSignOn } from '../components/SingleSignOn.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { ErrorNotice, Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useSession } from '../context/SessionContext.js';
import { unsentWorkOnPhone } from '../database/unsentWork.js';
import { ownServer } from '../device/host';
import { layout } from '../styles/theme.js';

const signInSchema = loginSchema.extend({ server: serverAddress });
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

function UnsentWork() {
  const { data = [] } = useQuery({
    queryKey: ['unsent-work'],
    queryFn: () => unsentWorkOnPhone(AsyncStorage),
  });
  return data.map(({ server, user_id, display_name, count, stopped }) => (
    <Fragment key={server + user_id}>
      {stopped.length > 0 && (
        <Notice
          tone="stop"
          title={`Do not use ${stopped.join(', ')}`}
          message="The stop-use report has not reached the server. Tag the machine out, and tell the supervisor in person."
        />
      )}
      <Notice
        tone="queued"
        title={`${counted(count, 'record')} waiting on this phone`}
        message={`${display_name} must sign in to send ${count === 1 ? 'it' : 'them'}.`}
      />
    </Fragment>
  ));
}

export function SignInScreen() {
  const { account, ended, begin } = useSession();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {
      server: ownServer ?? account?.server ?? '',
      email: ended ? account.member.email : '',
      password: '',
    },
  });
  // Only once it is typed in full, so that no half-typed host is asked what it offers.
  const readServer = () => serverAddress.safeParse(getValues('server')).data;
  const [typedServer, setTypedServer] = useState(readServer);
  const signIn = useMutation({
    async mutationFn({ server, ...credentials }) {
      const { data } = await createClient({ server }).post('/auth/login', credentials);
      await begin(server, data);
    },
  });
  const submit = handleSubmit((values) => signIn.mutate(values));

  return (
    <Screen title="Equipment Inspection">
      {ended ? (
        <Notice title="Your sign-in has ended" message="Sign in again. Your work is still on this phone." />
      ) : null}
      <UnsentWork />
      <Card heading="Sign in">
        {!ownServer && (
          <BoundField
            control={control}
            name="server"
            label="Server address"
            hint="It is on the page that your invitation opened."
            placeholder="inspections.example.com"
            inputMode="url"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('email')}
            onBlur={() => setTypedServer(readServer())}
            {...AS_TYPED}
          />
        )}
        <BoundField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
          {...AS_TYPED}
        />
        <BoundField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...AS_TYPED}
        />
        {signIn.error?.offline ? (
          <Notice
            tone="queued"
            title="Connect to continue"
            message={`No answer from ${signIn.variables.server}. Check ${ownServer ? '' : 'the address and '}your signal.`}
          />
        ) : (
          <ErrorNotice error={signIn.error} />
        )}
        <Button label="Sign in" busy={signIn.isPending} onPress={submit} />
        {typedServer ? <SingleSignOn key={typedServer} server={typedServer} /> : null}
      </Card>
      <Text variant="hint" style={layout.centredText}>
        New here, or forgot your password? Ask your administrator for a link.
      </Text>
    </Screen>
  );
}
