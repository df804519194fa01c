export const ASTROLOGY_CARDS = {
  overall: { title: 'Overall', icon: 'compass-rose', detail: 'What your signs say' },
  yearly: { title: 'Yearly transits', icon: 'calendar-star', detail: 'The slow planets' },
  monthly: {
    title: 'Monthly transits',
    icon: 'calendar-month-outline',
    detail: 'The month’s closest aspects',
  },
  daily: {
    title: 'Daily transits',
    icon: 'white-balance-sunny',
    detail: 'The Moon and the fast planets',
  },
  love: { title: 'Love', icon: 'heart-outline', detail: 'Your Venus and Mars' },
  social: { title: 'Social', icon: 'account-group-outline', detail: 'Your Mercury and Jupiter' },
  career: { title: 'Career', icon: 'briefcase-outline', detail: 'Your Saturn and Sun' },
};
