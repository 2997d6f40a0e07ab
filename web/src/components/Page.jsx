import { useEffect, useRef } from 'react';
import { useLocation } from 'react-router';
import { TabTitle } from './Brand.jsx';

/**
 * After a link is followed, focus moves to the heading, so the keyboard need not cross the menu again.
 * A control that changed the address, such as a filter or the site switcher, keeps it.
 */
export function Page({ title, subtitle, children }) {
  const heading = useRef(null);
  const { key } = useLocation();
  useEffect(() => {
    if (!document.activeElement.matches('input, select, button'))
      heading.current.focus({ preventScroll: true });
  }, [key]);
  return (
    <>
      <TabTitle>{title}</TabTitle>
      <h1 ref={heading} tabIndex={-1}>
        {title}
      </h1>
      {subtitle && <p className="text-body-secondary mb-0">{subtitle}</p>}
      <div className="d-flex flex-column gap-3 mt-3">{children}</div>
    </>
  );
}

export function Panel({ title, children }) {
  return (
    <section className="card p-3 d-block">
      {title && <h2 className="mb-3">{title}</h2>}
      {children}
    </section>
  );
}

export function Empty({ title, children }) {
  return (
    <div className="empty">
      <p className="fw-semibold mb-1">{title}</p>
      <p className="text-body-secondary mb-0">{children}</p>
    </div>
  );
}

/** `facts` maps a name to its value. Those with no value are left out. */
export function Facts({ facts }) {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
