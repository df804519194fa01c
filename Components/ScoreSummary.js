import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { bandOf } from '../Engine/score/fortuneScore';
import { space } from '../styles/tokens';
import AppText from './AppText';
import BesideFigure from './BesideFigure';
import LinkButton from './LinkButton';
import Panel from './Panel';
import ScoreRing from './ScoreRing';
import ScoreSheet from './ScoreSheet';
import Tappable from './Tappable';

const BAND_TITLES = { bright: 'A bright day', steady: 'A steady day', slower: 'A slower day' };

/** The day's score beside its headline, which `onOpen` makes a way into the Daily reading. */
export default function ScoreSummary({ score, headline, note, onOpen }) {
  const [isExplained, setIsExplained] = useState(false);
  const title = BAND_TITLES[bandOf(score.total)];
  const words = (
    <>
      <AppText variant="title">{title}</AppText>
      <AppText>{headline}</AppText>
    </>
  );

  return (
    <Panel>
      <BesideFigure figure={<ScoreRing score={score.total} name="Fortune score" />}>
        {onOpen ? (
          <Tappable label={`${title}. ${headline} Open the Daily reading`} onPress={onOpen}>
            {words}
          </Tappable>
        ) : (
          words
        )}
        <LinkButton
          label="How this adds up"
          onPress={() => setIsExplained(true)}
          style={styles.link}
        />
      </BesideFigure>
      {note && <AppText variant="note">{note}</AppText>}
      {isExplained && <ScoreSheet score={score} onClose={() => setIsExplained(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -space.md },
});
