export const SYSTEMS = [
  { value: 'saju', label: 'Saju' },
  { value: 'astrology', label: 'Astrology' },
];
