import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import AppText from '../../Components/AppText';
import ChoiceField from '../../Components/form/ChoiceField';
import Field from '../../Components/form/Field';
import { ifReadable } from '../../Components/form/readable';
import TextField from '../../Components/form/TextField';
import ListRow from '../../Components/ListRow';
import Notice from '../../Components/Notice';
import Panel from '../../Components/Panel';
import RowList from '../../Components/RowList';
import { useToday } from '../../Context/TodayContext';
import { offsetName } from '../../Engine/calendar/dateWords';
import { nearbySpellings, searchPlaces } from '../../Engine/places/places';
import { colors } from '../../styles/tokens';
import OffsetField from './OffsetField';
import { formPlace, placeOffsets, settledOffset } from './profileForm';

const SUGGESTIONS_HEIGHT = 160;

function suggestionsFor(text, place) {
  if (!text.trim() || text === place?.label) return { places: [] };
  const { places } = ifReadable(() => searchPlaces(text)) ?? { places: [] };
  if (places.length > 0) {
    const others = places.map(formPlace).filter(({ label }) => label !== place?.label);
    return { title: place && 'Or one of these:', places: place ? others.slice(0, 3) : others };
  }
  const near = ifReadable(() => nearbySpellings(text)) ?? [];
  return {
    title: 'Did you mean:',
    places: near.map(formPlace),
    hasNoMatch: text.trim().length > 2,
  };
}

export default function PlaceFields() {
  const today = useToday();
  const { control, setValue } = useFormContext();
  const values = useWatch({ control });
  const { placeText, place } = values;
  const suggestions = useMemo(() => suggestionsFor(placeText, place), [placeText, place]);
  const offsets = ifReadable(() => placeOffsets(values, today)) ?? [];

  function setPlace(next) {
    // An offset chosen for one place must not pass silently to another.
    if (next && next.label !== place?.label) setValue('chosenOffset', null, { shouldDirty: true });
    setValue('place', next, { shouldDirty: true });
  }

  function matchTyped(text) {
    const certain = ifReadable(() => searchPlaces(text).certain);
    setPlace(certain ? formPlace(certain) : null);
  }

  function pick(picked) {
    setPlace(picked);
    setValue('placeText', picked.label, { shouldDirty: true });
  }

  return (
    <Panel title="Where" icon="map-marker-outline">
      <Field
        name="placeText"
        as={TextField}
        label="Birthplace"
        placeholder="Seoul, 부산, Los Angeles…"
        hint={!place && 'The town sets solar time and the offset its clocks kept.'}
        autoCorrect={false}
        roomBelow={SUGGESTIONS_HEIGHT}
        onChange={matchTyped}
      />
      {place && (
        <Notice icon="check-circle" color={colors.mint}>
          {place.label}
        </Notice>
      )}
      {suggestions.places.length > 0 && (
        <>
          {suggestions.title && <AppText variant="note">{suggestions.title}</AppText>}
          <RowList>
            {suggestions.places.map((option) => (
              <ListRow
                key={`${option.latitude} ${option.longitude}`}
                title={option.label}
                endIcon={null}
                onPress={() => pick(option)}
              />
            ))}
          </RowList>
        </>
      )}
      {suggestions.hasNoMatch && (
        <Notice>
          That town is not in the list. The nearest large city gives almost the same chart. Or keep
          it as typed and choose an offset: the chart then uses clock time, with no rising sign.
        </Notice>
      )}
      {offsets.length > 1 && values.chosenOffset === null && (
        <Field
          name="repeatedOffset"
          as={ChoiceField}
          label="The clocks went back, so this time came twice. Which was it?"
          options={[
            { value: offsets[1], label: `First (${offsetName(offsets[1])})` },
            { value: offsets[0], label: `Second (${offsetName(offsets[0])})` },
          ]}
        />
      )}
      <Field
        name="chosenOffset"
        as={OffsetField}
        hasPlace={Boolean(place)}
        automatic={settledOffset(offsets, values)}
      />
    </Panel>
  );
}
