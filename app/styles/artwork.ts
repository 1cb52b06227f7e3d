/** The colours of drawings, which keep them in light and dark alike. */
export const PASTELS = {
  peach: '#FDE6CC',
  mint: '#D9F0DB',
  lilac: '#E6E0FB',
  sky: '#D9E8FB',
  rose: '#FCE0E6',
  butter: '#FCF1C2',
  sage: '#72B58C38',
  aqua: '#D0EFEA',
};

export const LOGO_COLORS = {
  top: '#FF7F50',
  bottom: '#C63F17',
  flaps: '#FFE3D4',
  inside: '#9E2E0D',
  box: '#FFFFFF',
  handle: '#D9532A',
};

export const GOOGLE_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
};

/** Yandex's tiles are light whatever the theme. */
export const YANDEX_COLORS = {red: '#FC3F1D', black: '#000000'};

/** Apple allows its button only in black or white. */
export const APPLE_BUTTON_COLORS = {light: '#000000', dark: '#FFFFFF'};

export const STREET_COLORS = {
  light: {
    block: '#F6EFE8',
    house: '#EDE3DA',
    park: '#DCEBD0',
    tree: '#C5DFB8',
    road: '#FDEFCB',
  },
  dark: {
    block: '#292625',
    house: '#332F2D',
    park: '#1F3023',
    tree: '#29422F',
    road: '#3D3423',
  },
};
