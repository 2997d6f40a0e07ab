export const colors = {
  page: '#f5f5f5',
  card: '#ffffff',
  sunken: '#ececec',
  line: '#d9d9d9',
  outline: '#7c848b',
  text: '#1c1e21',
  muted: '#545b62',
  onFill: '#ffffff',
  accent: '#007bff',
  primary: '#0062cc',
  primaryTint: '#d6e9ff',
  primaryText: '#004a99',
  ok: '#1b7f45',
  ng: '#c0392b',
  ngTint: '#fdecea',
  na: '#5a6268',
  queued: '#ffe3b3',
  queuedText: '#5c3500',
  attention: '#a85400',
  attentionTint: '#fff7ea',
  night: '#212529',
  nightControl: '#454a4f',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** A fill, the text that reads on it, and an icon, so that no state rests on colour alone. */
export const tones = {
  ok: { fill: colors.ok, ink: colors.onFill, icon: 'checkmark-circle' },
  stop: { fill: colors.ng, ink: colors.onFill, icon: 'hand-left' },
  error: { fill: colors.ngTint, ink: colors.ng, icon: 'alert-circle' },
  warning: { fill: colors.queued, ink: colors.queuedText, icon: 'warning' },
  queued: { fill: colors.queued, ink: colors.queuedText, icon: 'cloud-offline-outline' },
  info: { fill: colors.primaryTint, ink: colors.primaryText, icon: 'information-circle' },
  neutral: { fill: colors.sunken, ink: colors.muted, icon: 'ellipse-outline' },
};

export const space = { xs: 4, sm: 8, md: 12, card: 15, lg: 20, xl: 32 };

export const radius = { control: 8, card: 10 };

export const size = { touch: 48, control: 52, tile: 100, column: 640 };

export const fonts = {
  regular: 'OpenSans_400Regular',
  semibold: 'OpenSans_600SemiBold',
  bold: 'OpenSans_700Bold',
};

export const typography = {
  body: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  label: { fontFamily: fonts.semibold, fontSize: 16, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 16, color: colors.text },
  hint: { fontFamily: fonts.regular, fontSize: 14, color: colors.muted },
  caption: { fontFamily: fonts.semibold, fontSize: 14, color: colors.text },
  heading: { fontFamily: fonts.bold, fontSize: 18, color: colors.primary },
  title: { fontFamily: fonts.bold, fontSize: 20, color: colors.text },
  figure: { fontFamily: fonts.bold, fontSize: 24, color: colors.text },
};

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.card,
    gap: space.sm,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.15)',
  },
};

export const layout = {
  fill: { flex: 1 },
  /** In a wrapping row: shares a line while its text fits, and else takes one of its own. */
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  centredText: { textAlign: 'center' },
};
