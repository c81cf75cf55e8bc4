import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function CoverageScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
