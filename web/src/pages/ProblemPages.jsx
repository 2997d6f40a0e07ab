import { Link } from 'react-router';
import { CardPage } from '../components/CardPage.jsx';

export function NotFoundPage({ children = 'There is no page at this address.' }) {
  return (
    <CardPage title="Page not found">
      <p>{children}</p>
      <Link to="/">Go to the first page</Link>
    </CardPage>
  );
}

export function CrashPage() {
  return (
    <CardPage title="This page could not be shown">
      <p>Your records are safe on the server. If it happens again, tell your administrator.</p>
      <a href="/">Start again from the first page</a>
    </CardPage>
  );
}
