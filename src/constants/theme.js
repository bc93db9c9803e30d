import {create} from 'twrnc';

const tones = {
  success: {color: '#146C3A', fill: '#E3F6EA'},
  info: {color: '#0062CC', fill: '#E8F5FF'},
  warning: {color: '#8A4B00', fill: '#FFF3E0'},
  danger: {color: '#B3261E', fill: '#FFF0F0'},
  neutral: {color: '#565C6B', fill: '#EEEFF3'},
  indigo: {color: '#3A55D1', fill: '#ECEFFF'},
};

const toneColors = Object.fromEntries(
  Object.entries(tones).flatMap(([name, tone]) => [
    [name, tone.color],
    [`${name}-fill`, tone.fill],
  ]),
);

export const colors = {
  brand: '#007AFF',
  primary: '#0062CC',
  'gradient-start': '#0A6CE0',
  'gradient-end': '#0047B8',
  'gradient-tag': 'rgba(0, 32, 96, 0.28)',
  accent: '#FFC107',
  page: '#F9F9FF',
  card: '#FFFFFF',
  white: '#FFFFFF',
  transparent: 'transparent',
  scrim: 'rgba(30, 36, 51, 0.5)',
  outline: '#ECEEF6',
  field: '#DFE2EC',
  divider: '#EFF0F6',
  track: '#E6E8F0',
  highlight: '#DDEDFF',
  arrears: '#FFB4A9',
  bar: '#B3D7FF',
  trend: '#E07000',
  heading: '#1E2433',
  body: '#363D4E',
  secondary: '#565C6B',
  placeholder: '#6B7182',
  ...toneColors,
};

// Each weight is its own family, named by PostScript name as iOS requires.
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const shadows = {
  card: {boxShadow: '0 1px 3px rgba(30, 36, 51, 0.04)'},
  raised: {boxShadow: '0 1px 4px rgba(30, 36, 51, 0.14)'},
  floating: {boxShadow: '0 8px 24px rgba(30, 36, 51, 0.24)'},
  brand: {boxShadow: '0 8px 16px rgba(0, 98, 204, 0.2)'},
};

export const tw = create({
  theme: {
    colors,
    extend: {
      borderRadius: {
        chip: '6px',
        input: '10px',
        button: '12px',
        card: '16px',
        sheet: '20px',
      },
      spacing: {13: '52px', 18: '72px'},
    },
  },
});
