import EmptyState from './EmptyState';
import PillButton from './PillButton';
import Screen from './Screen';

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen title="Sorry">
      <EmptyState
        icon="weather-cloudy-alert"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <PillButton label="Try again" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
