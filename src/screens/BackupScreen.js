import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function BackupScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
