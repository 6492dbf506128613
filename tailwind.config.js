const path = require('node:path');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from src/domain/themes.ts.
    colors: {
      transparent: 'transparent',
      background: 'var(--background)',
      surface: 'var(--surface)',
      'surface-muted': 'var(--surfaceMuted)',
      border: 'var(--border)',
      text: 'var(--text)',
      'text-muted': 'var(--textMuted)',
      accent: 'var(--accent)',
      'on-accent': 'var(--onAccent)',
      danger: 'var(--danger)',
    },
    fontSize: {
      title: ['26px', { lineHeight: '32px', letterSpacing: '-0.6px' }],
      heading: ['18px', { lineHeight: '24px', letterSpacing: '-0.3px' }],
      body: ['16px', { lineHeight: '22px' }],
      label: ['14px', { lineHeight: '19px' }],
      caption: ['12px', { lineHeight: '16px' }],
    },
    extend: {
      fontFamily: { sans: ['Inter'] },
      borderRadius: { block: '10px', control: '12px', card: '18px', sheet: '28px' },
    },
  },
};
