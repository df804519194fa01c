import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Tappable from '../../Components/Tappable';
import { revealCard } from '../../Context/tarot';
import { DECK, meaningOf } from '../../Engine/tarot/deck';
import { positionName } from '../../Engine/tarot/spreads';
import { colors, layout, space } from '../../styles/tokens';
import CardFace from './CardFace';

function FaceAndName({ card, position }) {
  return (
    <View style={styles.face}>
      <CardFace card={card} />
      <View style={layout.fill}>
        <AppText variant="note">{position}</AppText>
        {card.revealed ? (
          <>
            <AppText variant="heading" role="heading" aria-level={3} maxFontSizeMultiplier={1.4}>
              {DECK[card.cardId].name}
            </AppText>
            <AppText variant="note" color={colors.gold}>
              {card.reversed ? 'Reversed' : 'Upright'}
            </AppText>
          </>
        ) : (
          <AppText variant="strong">Tap to reveal</AppText>
        )}
      </View>
    </View>
  );
}

export default function SpreadCards({ reading }) {
  return reading.cards.map((card, index) => {
    const position = positionName(reading, index);
    return card.revealed ? (
      <View key={card.cardId} style={styles.card} aria-live="polite">
        <FaceAndName card={card} position={position} />
        <AppText>{meaningOf(card, reading.topic)}</AppText>
      </View>
    ) : (
      <Tappable
        key={card.cardId}
        label={`${position}: tap to reveal`}
        onPress={() => revealCard(reading, index)}
        style={styles.card}
      >
        <FaceAndName card={card} position={position} />
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  card: { ...layout.inset, gap: space.sm },
  face: { ...layout.row, gap: space.md },
});
