import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function GearDetailScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
