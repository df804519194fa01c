import { useEffect, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Field from '../../Components/form/Field';
import TextField from '../../Components/form/TextField';
import PillButton from '../../Components/PillButton';
import { useHealthAccess } from '../../Context/useHealthAccess';
import { localDate } from '../../Device/clock';
import StepSource from '../../Device/steps/StepSource';
import { layout } from '../../styles/tokens';

function hintFor({ canFill, permission, source, foundNothing }) {
  if (source === 'device') return 'From your phone’s health data.';
  if (!canFill) return null;
  if (permission === 'denied') return 'Health access is off, so type your steps.';

  return foundNothing && 'No steps could be read, so type them.';
}

/** The phone counts its owner's steps, so it fills in only theirs, and only today's. */
export default function StepsField({ date, isOwnersToday: canFill }) {
  const { control, getValues, setValue } = useFormContext();
  const source = useWatch({ control, name: 'stepsSource' });
  const { permission, request, decline } = useHealthAccess();
  const [foundNothing, setFoundNothing] = useState(false);
  const hasTyped = useRef(false);

  useEffect(() => {
    if (!canFill || permission !== 'granted') return;
    StepSource.getToday().then((steps) => {
      const isTyped =
        hasTyped.current || (getValues('stepsSource') === 'manual' && getValues('steps') !== '');
      if (isTyped || localDate() !== date) return;
      if (steps === null) return setFoundNothing(true);
      setValue('stepsSource', 'device');
      setValue('steps', `${steps}`);
    });
  }, [canFill, permission, date, getValues, setValue]);

  return (
    <>
      <Field
        name="steps"
        as={TextField}
        label="Steps"
        inputMode="numeric"
        hint={hintFor({ canFill, permission, source, foundNothing })}
        onChange={() => {
          hasTyped.current = true;
          setValue('stepsSource', 'manual');
        }}
      />
      {canFill && permission === 'unasked' && (
        <View style={layout.wrap}>
          <AppText variant="note" style={styles.offer}>
            Fill this in from your phone’s health data?
          </AppText>
          <PillButton label="Allow" look="quiet" onPress={request} />
          <PillButton label="No thanks" look="quiet" onPress={decline} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { width: '100%' } });
