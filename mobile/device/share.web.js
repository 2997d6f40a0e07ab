// Browsers offer the clipboard only on HTTPS and localhost. Elsewhere the link is selected by hand.
export const sharing = navigator.clipboard && {
  label: 'Copy link',
  doneLabel: 'Copied',
  send: (link) => navigator.clipboard.writeText(link),
};
