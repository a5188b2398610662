const NAVY = '#17364F';

// Drawings show physical materials, so most of their colours are theme-independent.
const SHARED_COLORS = {
  header: NAVY,
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9D6E2',
  onHeaderAccent: '#F6C683',
  headerOutline: '#7890A5',
  accent: '#EDA94F',
  onAccent: NAVY,
  backdrop: 'rgba(8, 16, 24, 0.6)',
  matBoard: '#F3EBD8',
  innerMatBoard: '#D8BE8A',
  backingBoard: '#FFFFFF',
  artwork: '#9DBAD1',
  gap: '#E2574C',
  drawingText: NAVY,
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    scheme: 'light',
    page: '#F6F7F9',
    panel: '#FFFFFF',
    panelShadow: '0 1px 6px rgba(23, 54, 79, 0.08)',
    text: NAVY,
    secondaryText: '#566677',
    separator: '#DDE3EA',
    outline: '#7C8C9D',
    neutralFill: '#E8ECF1',
    action: NAVY,
    onAction: '#FFFFFF',
    toast: NAVY,
    warning: '#8A4B08',
    warningFill: '#FDF1DD',
    success: '#1B6B45',
    successFill: '#E1F4E9',
    error: '#B42323',
    errorFill: '#FCE9E7',
    moulding: NAVY,
  },
  dark: {
    ...SHARED_COLORS,
    scheme: 'dark',
    page: '#101A24',
    panel: '#1B2836',
    panelShadow: '0 1px 6px rgba(0, 0, 0, 0.3)',
    text: '#F2F5F8',
    secondaryText: '#A9B8C7',
    separator: '#324457',
    outline: '#73879B',
    neutralFill: '#29394B',
    action: '#D5E3F0',
    onAction: NAVY,
    toast: '#2C4862',
    warning: '#F6C683',
    warningFill: '#3A2C14',
    success: '#8FDDB2',
    successFill: '#163527',
    error: '#FF9B94',
    errorFill: '#40201F',
    moulding: '#6B8AA6',
  },
};

/** Palette keys for the text and background of a pill or notice. */
export const TONES = {
  neutral: {color: 'text', fill: 'neutralFill'},
  success: {color: 'success', fill: 'successFill'},
  warning: {color: 'warning', fill: 'warningFill'},
  error: {color: 'error', fill: 'errorFill'},
};

const PIECE_COLORS = [
  '#C8DBEA',
  '#F8DCB0',
  '#CBE8D8',
  '#E3D5F0',
  '#F6CFCB',
  '#E6E8B8',
];

export const getPieceColor = index => PIECE_COLORS[index % PIECE_COLORS.length];
