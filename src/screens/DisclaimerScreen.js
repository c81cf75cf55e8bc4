import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function DisclaimerScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
