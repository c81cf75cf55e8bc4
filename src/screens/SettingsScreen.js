import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
