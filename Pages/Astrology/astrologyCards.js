export const ASTROLOGY_CARDS = {
  overall: { title: 'Overall', icon: 'compass-rose', detail: 'Your Sun, Moon and rising' },
  yearly: { title: 'Yearly transits', icon: 'calendar-star', detail: 'Jupiter to Pluto' },
  monthly: {
    title: 'Monthly transits',
    icon: 'calendar-month-outline',
    detail: 'The Sun and Mars',
  },
  daily: {
    title: 'Daily transits',
    icon: 'white-balance-sunny',
    detail: 'The Moon, Mercury and Venus',
  },
  love: { title: 'Love', icon: 'heart-outline', detail: 'Your Venus and Mars' },
  social: { title: 'Social', icon: 'account-group-outline', detail: 'Your Mercury and Jupiter' },
  career: { title: 'Career', icon: 'briefcase-outline', detail: 'Your Saturn and Sun' },
};
