const themeColor = document.head.appendChild(
  Object.assign(document.createElement('meta'), {name: 'theme-color'}),
);

/** Colours what the system draws around the app. */
export function paintSystemChrome({dark, colors}) {
  const {style} = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--ground', colors.ground);
  style.setProperty('--accent', colors.accent);
  themeColor.content = colors.ground;
}

/** The browser's own controls follow `color-scheme`, which is set above. */
export const forceDarkAppearance = () => {};
