import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Tappable from '../../Components/Tappable';
import { revealCard } from '../../Context/tarot';
import { DECK, meaningOf } from '../../Engine/tarot/deck';
import { positionName } from '../../Engine/tarot/spreads';
import { colors, layout, space } from '../../styles/theme';
import CardFace from './CardFace';

export default function SpreadCards({ reading }) {
  return reading.cards.map((card, index) => {
    const position = positionName(reading, index);
    const content = (
      <>
        <CardFace card={card} />
        <View style={layout.fill}>
          <AppText variant="caption">{position}</AppText>
          {card.revealed ? (
            <>
              <AppText variant="strong" role="heading" aria-level={3}>
                {DECK[card.cardId].name}
              </AppText>
              <AppText variant="note" color={colors.gold}>
                {card.reversed ? 'Reversed' : 'Upright'}
              </AppText>
              <AppText>{meaningOf(card, reading.topic)}</AppText>
            </>
          ) : (
            <AppText variant="strong">Tap to reveal</AppText>
          )}
        </View>
      </>
    );
    return card.revealed ? (
      <View key={card.cardId} style={[styles.card, styles.opened]} aria-live="polite">
        {content}
      </View>
    ) : (
      <Tappable
        key={card.cardId}
        label={`${position}: tap to reveal`}
        onPress={() => revealCard(reading, index)}
        style={styles.card}
      >
        {content}
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  card: { ...layout.row, ...layout.inset, gap: space.md },
  opened: { alignItems: 'flex-start' },
});
