import { useState } from 'react';
import EmptyState from '../../Components/EmptyState';
import TextField from '../../Components/form/TextField';
import ListPanel from '../../Components/ListPanel';
import ListRow from '../../Components/ListRow';
import Panel from '../../Components/Panel';
import StackScreen from '../../Components/StackScreen';
import { DREAM_THEMES, searchDreams } from '../../Engine/dreams/dreams';
import DreamCard from './DreamCard';
import DreamList from './DreamList';

function search(text) {
  try {
    return { found: searchDreams(text) };
  } catch (error) {
    return { error: error.message };
  }
}

export default function DreamsPage({ navigation }) {
  const [text, setText] = useState('');
  const { found, error } = search(text);
  const [best, ...others] = found ?? [];

  return (
    <StackScreen title="Dreams">
      <Panel>
        <TextField
          label="Search dreams"
          placeholder="snake, falling, 돼지…"
          hint={!found && 'Type at least two letters.'}
          error={error}
          value={text}
          onChange={setText}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </Panel>
      {best && <DreamCard dream={best} />}
      {others.length > 0 && <DreamList title="More matches" dreams={others} />}
      {found?.length === 0 && (
        <EmptyState
          icon="cloud-search-outline"
          title="No dream matches that"
          message="Try another word, or look through a theme."
        />
      )}
      {!best && (
        <ListPanel title="Themes">
          {DREAM_THEMES.map(({ id, title, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={title}
              onPress={() => navigation.navigate('DreamTheme', { id })}
            />
          ))}
        </ListPanel>
      )}
    </StackScreen>
  );
}
