import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Icon from '../../Components/Icon';
import { DECK } from '../../Engine/tarot/deck';
import { colors, elementLooks, layout, radius, space } from '../../styles/tokens';

const SUIT_LOOKS = {
  wands: { icon: 'magic-staff', color: elementLooks.fire.color },
  cups: { icon: 'glass-wine', color: elementLooks.water.color },
  swords: { icon: 'sword', color: elementLooks.metal.color },
  pentacles: { icon: 'pentagram', color: elementLooks.wood.color },
};
const COURT_ICONS = { 11: 'chess-pawn', 12: 'chess-knight', 13: 'chess-queen', 14: 'chess-king' };

const UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const roman = (number) => 'X'.repeat(Math.floor(number / 10)) + UNITS[number % 10] || '0';

/** A card's back until it is `revealed`; then its picture, upside down if `reversed`. */
export default function CardFace({ card: { cardId, reversed, revealed } }) {
  if (!revealed) {
    return (
      <View style={[styles.card, styles.back]}>
        <Icon name="star-four-points" size={32} color={colors.navy} />
      </View>
    );
  }
  const { icon, suit, rank } = DECK[cardId];
  const look = SUIT_LOOKS[suit] ?? { icon, color: colors.gold };
  return (
    <View
      aria-hidden
      style={[styles.card, { borderColor: look.color }, reversed && styles.reversed]}
    >
      {COURT_ICONS[rank] ? (
        <Icon name={COURT_ICONS[rank]} size={22} color={look.color} />
      ) : (
        <AppText variant="label" color={look.color} tight>
          {roman(rank ?? cardId)}
        </AppText>
      )}
      <Icon name={look.icon} size={42} color={look.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.centred,
    gap: space.xs,
    width: 68,
    height: 104,
    borderRadius: radius.row,
    borderWidth: 2,
    backgroundColor: colors.navy,
  },
  back: { backgroundColor: colors.mintDim, borderColor: colors.mint },
  reversed: { transform: [{ rotate: '180deg' }] },
});
