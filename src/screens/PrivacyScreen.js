import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
